// Other tabs see a stored value only a moment after it is written.
const HANDOVER_MS = 1000;
// A tab that the browser has suspended never lets go.
const LONGEST_WAIT_MS = 10_000;

interface Lease {
  tasks: number;
  granted: Promise<void>;
  end(): void;
}

const leases = new Map<string, Lease>();

function requestLease(name: string): Lease {
  let end = () => {};
  const ended = new Promise<void>(resolve => (end = resolve));
  const granted = new Promise<void>(grant => {
    function hold() {
      clearTimeout(stealing);
      grant();
      return ended;
    }
    // A request is rejected when another tab steals its lock.
    const request = (steal: boolean) => void navigator.locks.request(name, { steal }, hold).catch(hold);
    const stealing = setTimeout(() => request(true), LONGEST_WAIT_MS);
    request(false);
  });
  return { tasks: 0, granted, end };
}

/**
 * Runs `task` once other tabs have finished theirs of that name, and what they stored has reached this one. This tab's own tasks
 * do not wait for each other. A page served without HTTPS has no Web Locks, and never waits.
 */
export async function withTabLease<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  if (!navigator.locks) return task();
  const lease = leases.get(name) ?? requestLease(name);
  leases.set(name, lease);
  lease.tasks++;
  try {
    await lease.granted;
    return await task();
  } finally {
    setTimeout(() => {
      if (--lease.tasks > 0) return;
      leases.delete(name);
      lease.end();
    }, HANDOVER_MS);
  }
}
