import cluster from 'node:cluster';
import { listenUntilStopped } from './listening';
import { superviseWorkers } from './processes';
import { checkServeSettings } from './serveSettings';

export async function runServe(): Promise<void> {
  const settings = await checkServeSettings(process.env);
  if (cluster.isPrimary) return superviseWorkers(settings.WORKERS);

  const { buildRealServer } = await import('./realServer');
  const { app } = await buildRealServer(settings);
  await listenUntilStopped(app, settings.HOST, settings.PORT);
}
