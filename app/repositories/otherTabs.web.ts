/** Gives the key of each value that another tab of this browser writes or removes, until the function it returns is called. */
export function watchOtherTabs(onWrite: (key: string) => void): () => void {
  const listener = ({ key }: StorageEvent) => key && onWrite(key);
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** Avoids duplicate work between tabs, but is no guarantee: a page served without HTTPS, as the demo is to a phone, has no Web Locks. */
export const oneTabAtATime = async (name: string, task: () => Promise<void>): Promise<void> =>
  await (navigator.locks ? navigator.locks.request(name, task) : task());
