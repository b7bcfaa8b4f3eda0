/**
 * Gives a function that runs each task once those before it have ended, well or badly. A task with the `name` of one that has not begun
 * is not added, and shares that one's result.
 */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  const waiting = new Map<string, Promise<unknown>>();

  return <Result>(task: () => Promise<Result>, name = ''): Promise<Result> => {
    function begin() {
      waiting.delete(name);
      return task();
    }
    const result = waiting.get(name) ?? (last = last.then(begin, begin));
    if (name) waiting.set(name, result);
    return result as Promise<Result>;
  };
}
