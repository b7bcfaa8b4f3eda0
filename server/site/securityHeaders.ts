import { createHash } from 'node:crypto';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../core/context';
import { CHECK_BROWSER, START_APP } from './startApp';

const SELF = "'self'";
const NONE = "'none'";
// Photos on their way to being uploaded.
const ON_DEVICE = ['blob:', 'data:'];

export function securityHeaders({ publicUrl }: Settings): FastifyHelmetOptions {
  // Over plain http, as with `demo --lan`, these headers would break the site or be refused with an error.
  const isSecure = publicUrl?.startsWith('https:') ?? false;
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF, ...[CHECK_BROWSER, START_APP].map(script => `'sha256-${createHash('sha256').update(script).digest('base64')}'`)],
        // react-native-web and expo-image write their styles into the page, and take no nonce.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, ...ON_DEVICE],
        // Safari before 15.4 does not count the site's own socket as 'self'.
        connectSrc: [SELF, ...ON_DEVICE, ...(publicUrl ? [publicUrl.replace(/^http/, 'ws')] : [])],
        manifestSrc: [SELF],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: isSecure && { includeSubDomains: false },
    crossOriginOpenerPolicy: isSecure,
    originAgentCluster: isSecure,
    xFrameOptions: { action: 'deny' },
  };
}
