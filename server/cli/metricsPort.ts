import { once } from 'node:events';
import { createServer } from 'node:http';
import { AggregatorRegistry } from 'prom-client';
import { SetupError } from '../db/setupError';

/** Serves the workers' metrics, added up, on a port that the public never reaches. */
export async function serveMetrics(host: string, port: number): Promise<void> {
  const registry = new AggregatorRegistry();
  const server = createServer((_request, response) =>
    registry.clusterMetrics().then(
      metrics => response.writeHead(200, { 'content-type': registry.contentType, connection: 'close' }).end(metrics),
      (error: Error) => response.writeHead(503, { connection: 'close' }).end(error.message)
    )
  );
  // `unref`, so that the process ends with its last worker.
  await once(server.listen(port, host).unref(), 'listening').catch((error: Error) => {
    throw new SetupError(`Cannot listen on METRICS_HOST ${host} and METRICS_PORT ${port} (${error.message})`);
  });
}
