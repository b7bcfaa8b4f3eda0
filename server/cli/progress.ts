/** Counts on one line of a terminal, and in tenths elsewhere. */
export function showProgress(label: string, done: number, total: number): void {
  const line = `${label}: ${done} of ${total}`;
  if (process.stdout.isTTY) process.stdout.write(`\r${line}${done === total ? '\n' : ''}`);
  else if (done === total || done % Math.ceil(total / 10) === 0) say(line);
}

export const say = (line: string): void => void process.stdout.write(`${line}\n`);
