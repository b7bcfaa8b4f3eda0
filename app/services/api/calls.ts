import type { Page } from '@marketplace/contract/api/fields';
import type { Call, Reply, Sent } from '@marketplace/contract/api/index';

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

/** The params, query and body that a call takes. A part with nothing required may be left out. */
export type CallInput<C extends Call> = Part<'params', Sent<C, 'params'>> & Part<'query', Sent<C, 'query'>> & Part<'body', Sent<C, 'body'>>;

/** As a function's last argument: optional when nothing in it is required. */
export type LastArgument<Value> = Record<never, never> extends Value ? [value?: Value] : [value: Value];

export type ReadCall = Extract<Call, `GET ${string}`>;
export type WriteCall = Exclude<Call, ReadCall>;
export type PagedCall = { [C in ReadCall]: Reply<C> extends Page<unknown> ? C : never }[ReadCall];
export type ItemOf<C extends PagedCall> = Reply<C> extends Page<infer Item> ? Item : never;

export interface LooseInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export const methodOf = (call: Call): string => call.slice(0, call.indexOf(' '));

/** 'GET /listings/:id' with its params, as '/listings/K7QD2MXB'. */
export const pathOf = (call: Call, params?: unknown): string =>
  call
    .slice(call.indexOf(' ') + 1)
    .replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String((params as Record<string, unknown>)[name])));
