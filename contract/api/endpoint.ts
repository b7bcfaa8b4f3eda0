import type { z } from 'zod';

export interface Endpoint {
  summary: string;
  /** `public` calls also serve guests; a token, if sent, must be valid and personalises the reply. */
  access: 'public' | 'user' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one the reply is a 204, or whatever the handler sends itself (a picture, a redirect). */
  reply?: z.ZodType;
  /** Answers 201, and takes an Idempotency-Key. */
  creates?: true;
  /** A suspended account is refused every other call that creates. This one's rules decide. */
  whileSuspended?: true;
  /** Takes an Idempotency-Key too, though it answers 200. */
  takesKey?: true;
  /** The handler opens its own transactions and applies its own key, having work to do after a commit. */
  commitsItself?: true;
}

/** Keyed by method and path, so that the app needs only the table's type and ships none of its schemas. */
export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
