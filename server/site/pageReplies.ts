import { API, type Reply, type Sent } from '@marketplace/contract/api/index';
import type { PageReply } from '@marketplace/contract/site/serverPage';
import type { PageText } from './parts';

type JsonRead = { [C in PageReply['call']]: (typeof API)[C] extends { reply: unknown } ? C : never }[PageReply['call']];

/** What the API would answer a guest, and so stripped by the same schema. `input` must be what the app sends, or it goes unused. */
export const pageReply = <C extends JsonRead>(
  call: C,
  input: { params?: Sent<C, 'params'>; query?: Sent<C, 'query'> },
  reply: Reply<C>
): PageReply => ({ call, input, reply: API[call].reply.parse(reply) as object });

export const rateReplies = ({ cdfPerUsd }: PageText): PageReply[] =>
  cdfPerUsd ? [pageReply('GET /exchange-rate', {}, { cdfPerUsd })] : [];
