import { readPercent, repriced } from '@marketplace/contract/listings/repricing';
import { useMemo, useState } from 'react';
import { useOwnPricesQuery, useRepriceMutation } from '../../queries/upkeep';
import { useFirstFresh } from '../business/useFirstFresh';
import { showOutcome } from './showOutcome';

export type PriceRows = NonNullable<ReturnType<typeof useRepricing>['preview']['data']>;

export function useRepricing(ids: string[], onDone: () => void) {
  // The first reply is kept. After a save whose reply was lost, a fresh one would show the new prices, and a retry would move them again.
  const query = useFirstFresh(useOwnPricesQuery(ids));

  const [sign, setSign] = useState<1 | -1>(1);
  const [typed, setTyped] = useState('');
  const size = readPercent(typed)?.size;
  const rows = useMemo(
    () => query.data?.items.map(before => ({ before, after: size ? repriced(before, sign * size) : undefined })),
    [query.data, sign, size]
  );
  const items = rows?.flatMap(({ before: { id, version }, after }) => (after ? { id, version, ...after } : [])) ?? [];

  const saving = useRepriceMutation({
    onSuccess(outcome) {
      showOutcome(outcome.done.some(({ state }) => state === 'pending') ? 'submitted' : 'repriced', outcome);
      onDone();
    },
  });

  return {
    preview: { ...query, data: rows },
    sign,
    chooseSign(chosen: 1 | -1) {
      setSign(chosen);
      if (readPercent(typed)?.sign) setTyped(typed.trim().slice(1));
    },
    typed,
    type(text: string) {
      setTyped(text);
      setSign(readPercent(text)?.sign ?? sign);
    },
    size,
    count: items.length,
    saving,
    save: () => saving.mutate({ body: { items } }),
  };
}
