import path from 'node:path';
import { z } from 'zod';
import { SetupError } from '../db/setupError';

// This relative path is right both from server/cli and from the bundle in dist/server.
export const WEB_FOLDER = path.resolve(__dirname, '../../dist/web');

export const count = z.coerce.number().int().min(1);
export const port = z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number, from 0 to 65535');

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
export const logLevel = (usual: (typeof LOG_LEVELS)[number]) =>
  z
    .enum(LOG_LEVELS)
    .default(usual)
    .describe(`one of ${LOG_LEVELS.join(', ')}`);

type Shape = Record<string, z.ZodType>;
type Values<S extends Shape> = z.output<z.ZodObject<S>>;

/** A blank setting is an absent one. A problem quotes the schema's description, never the value, which may be a password. */
export function readSettings<S extends Shape>(shape: S, env: NodeJS.ProcessEnv): { values: Partial<Values<S>>; problems: string[] } {
  const values: Record<string, unknown> = {};
  const problems: string[] = [];
  for (const [name, schema] of Object.entries(shape)) {
    const given = env[name]?.trim() || undefined;
    const { success, data } = schema.safeParse(given);
    if (success) values[name] = data;
    else problems.push(`${name} ${given ? 'must be' : 'is missing:'} ${schema.description}`);
  }
  return { values: values as Partial<Values<S>>, problems };
}

export function requireSettings<S extends Shape>(shape: S): Values<S> {
  const { values, problems } = readSettings(shape, process.env);
  if (problems.length) throw new SetupError(problems.join('\n'));
  return values as Values<S>;
}
