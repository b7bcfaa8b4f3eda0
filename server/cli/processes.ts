import cluster, { type Worker } from 'node:cluster';
import { STOP_SIGNALS } from './listening';

const REPLACE_AFTER_MS = 1000;

// glibc gives each picture thread an arena of its own, and hands little of it back.
export const WORKER_ENV = { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '262144' };
// On a machine with memory to spare, V8 would let the heap grow to four times what is in use.
export const WORKER_FLAGS = ['--heap-growing-percent=50'];

/** In the shape of the workers' own log lines. */
const log = (level: number, msg: string, details: object) =>
  process.stdout.write(`${JSON.stringify({ level, time: Date.now(), pid: process.pid, ...details, msg })}\n`);

/** Keeps `count` copies of this command running on one port. The first starts alone, so that a failure to start is reported once. */
export function superviseWorkers(count: number): void {
  cluster.setupPrimary({ execArgv: [...WORKER_FLAGS, ...process.execArgv] });
  const workers = new Set<Worker>();
  let phase: 'starting' | 'running' | 'stopping' = 'starting';
  const fork = () => phase !== 'stopping' && workers.add(cluster.fork(WORKER_ENV));

  cluster.on('listening', (_worker, { port }) => {
    if (phase !== 'starting') return;
    phase = 'running';
    for (let started = 1; started < count; started++) fork();
    log(30, 'serving', { port, processes: count });
  });

  cluster.on('exit', (worker, code, signal) => {
    workers.delete(worker);
    if (phase === 'starting') process.exitCode = 1;
    if (phase !== 'running') return;
    log(50, 'a process ended and will be replaced', { ended: worker.process.pid, code, signal });
    setTimeout(fork, REPLACE_AFTER_MS);
  });

  for (const stop of STOP_SIGNALS) {
    process.on(stop, () => {
      phase = 'stopping';
      workers.forEach(worker => worker.process.kill('SIGTERM'));
    });
  }
  fork();
}
