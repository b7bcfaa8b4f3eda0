import cluster from 'node:cluster';
import { missingOwnerSettings } from '../core/owner';
import { listenUntilStopped } from './listening';
import { serveMetrics } from './metricsPort';
import { superviseWorkers } from './processes';
import { checkServeSettings } from './serveSettings';

export async function runServe(): Promise<void> {
  const settings = await checkServeSettings(process.env);
  if (cluster.isPrimary) {
    if (settings.METRICS_PORT) await serveMetrics(settings.METRICS_HOST, settings.METRICS_PORT);
    return superviseWorkers(settings.WORKERS);
  }

  const { buildRealServer } = await import('./realServer');
  const { app, ctx } = await buildRealServer(settings);
  const missing = missingOwnerSettings(ctx.settings.owner);
  if (missing.length && cluster.worker?.id === 1) app.log.warn(`The site's pages show a gap until these are set: ${missing.join(', ')}`);
  if (settings.METRICS_PORT) (await import('../overview/metrics')).collectMetrics(app, ctx);
  await listenUntilStopped(app, settings.HOST, settings.PORT);
}
