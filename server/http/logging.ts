import type { FastifyRequest, FastifyServerOptions } from 'fastify';

const withoutLongNumbers = (text = '') => text.replace(/\d{6,}/g, '…');

/** The cause alone, and none of its other fields: a failed query lists its parameters, which may be phone numbers. */
function describeError(error: NodeJS.ErrnoException): { type: string; code?: string; message: string; stack: string } {
  if (error.cause) return describeError(error.cause as Error);
  return { type: error.name, code: error.code, message: withoutLongNumbers(error.message), stack: withoutLongNumbers(error.stack) };
}

/** One JSON object a line, with no token, code or phone number. */
export const loggerOptions = (level: string): FastifyServerOptions['logger'] => ({
  level,
  serializers: {
    // The route's pattern, never the URL: that may hold a token or a phone number.
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: describeError,
  },
  // Fastify and its plugins quote the URL in some messages of their own.
  hooks: { streamWrite: line => line.replace(/token=[\w.-]+|(\+|%2B)\d{8,}/g, '…') },
});
