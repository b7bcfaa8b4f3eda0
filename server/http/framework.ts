import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import etag from '@fastify/etag';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { PRODUCT_NAME } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { check } from '@marketplace/contract/validation';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';
import { RequestError } from '../core/errors';
import { drainOnClose } from './draining';
import { replyWithError } from './errorReplies';
import { loggerOptions } from './logging';

const withoutBlanks = (query: object) =>
  Object.values(query).includes('') ? Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '')) : query;

function readPart(schema: z.ZodType, part: string | undefined, input: object | null) {
  const { value, problems } = check(schema, part === 'querystring' ? withoutBlanks(input ?? {}) : (input ?? {}));
  if (!problems) return { value };
  return { error: part === 'params' ? new RequestError('not_found') : new RequestError('invalid', { fields: problems }) };
}

/** A compiled schema runs several times faster, but compiling them all would slow the start. */
function compiledOnUse(schema: z.ZodType): () => z.ZodType {
  let compiled: z.ZodType | undefined;
  return () => (compiled ??= z.compile(schema));
}

/** Fastify with its plugins, speaking the contract's schemas and errors. It has no routes yet. */
export async function createFramework(logLevel: string, trustedProxies: string[] = []): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: replyWithError,
    logger: loggerOptions(logLevel),
    // This machine is free of the limits by address, so a proxy on it must always be believed, or all its visitors would be too.
    trustProxy: ['loopback', ...trustedProxies],
    requestTimeout: LIMITS.requestSeconds * 1000,
    // A request that arrives on an open connection during a stop is served like the others under way.
    return503OnClosing: false,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    const compiled = compiledOnUse(schema);
    return input => readPart(compiled(), httpPart, input);
  });
  // Parsing leaves out any field that the schema does not name.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = compiledOnUse(schema);
    return body => JSON.stringify(compiled().parse(body));
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new RequestError('not_found');
  });

  // Many clients send a JSON content type with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined)
  );

  await app.register(etag, { weak: true });
  await app.register(compress, { globalDecompression: false, encodings: ['br', 'gzip'] });
  await app.register(cookie);
  await app.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 8 } });
  await app.register(websocket, { options: { maxPayload: LIMITS.socketMessageBytes } });
  drainOnClose(app);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: PRODUCT_NAME, version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
