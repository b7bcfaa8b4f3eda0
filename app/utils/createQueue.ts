/** Gives a function that runs each task once those before it have ended, well or badly. */
export function createQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return task => (last = last.then(task, task)) as ReturnType<typeof task>;
}
