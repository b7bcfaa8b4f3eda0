import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { SetupError } from '../db/setupError';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

function cannotListen(error: unknown, host: string, port: number): SetupError {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return new SetupError(`Port ${port} is taken. Stop what is using it, or set PORT to another.`);
  return new SetupError(`Cannot listen on HOST ${host} and PORT ${port} (${message})`);
}

/** Fails at once if the port is taken, so that a command does not find out after its slow set-up. */
export async function requireFreePort(host: string, port: number): Promise<void> {
  const probe = createServer(visitor => visitor.destroy()).listen(port, host);
  await once(probe, 'listening').catch(error => Promise.reject(cannotListen(error, host, port)));
  await once(probe.close(), 'close');
}

/** Listens until a stop signal, then finishes the requests under way and exits. Gives the port. */
export async function listenUntilStopped(app: FastifyInstance, host: string, port: number): Promise<number> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw cannotListen(error, host, port);
  }
  // Ctrl-C arrives twice, from the terminal and from the parent process.
  let closing: Promise<void> | undefined;
  for (const stop of STOP_SIGNALS) process.on(stop, () => (closing ??= app.close().then(() => process.exit())));
  return (app.server.address() as AddressInfo).port;
}
