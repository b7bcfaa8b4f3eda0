import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { SetupError } from '../db/setupError';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Listens until a stop signal, then finishes the requests under way and exits. Gives the port. */
export async function listenUntilStopped(app: FastifyInstance, host: string, port: number): Promise<number> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') throw new SetupError(`Port ${port} is taken. Stop what is using it, or set PORT to another.`);
    throw new SetupError(`Cannot listen on HOST ${host} and PORT ${port} (${message})`);
  }
  // Ctrl-C arrives twice, from the terminal and from the parent process.
  let closing: Promise<void> | undefined;
  for (const stop of STOP_SIGNALS) process.on(stop, () => (closing ??= app.close().then(() => process.exit())));
  return (app.server.address() as AddressInfo).port;
}
