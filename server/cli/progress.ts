/** Shows progress on one updating line in a terminal, and as a line for every 10% when the output is a file or a pipe. */
export function showProgress(label: string, done: number, total: number): void {
  const line = `${label}: ${done} of ${total}`;
  if (process.stdout.isTTY) process.stdout.write(`\r${line}${done === total ? '\n' : ''}`);
  else if (done === total || done % Math.ceil(total / 10) === 0) say(line);
}

export const say = (line: string): void => void process.stdout.write(`${line}\n`);
