import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useGo, useScreenParams } from '../useGo';
import { useWidth } from '../useWidth';
import { useShortcuts } from './useShortcuts';

/** Which item of a list is open: beside the list on a desktop, and on a screen of its own on a phone. */
export function useMasterDetail<Item extends { id: string }>(items: readonly Item[], isSettled: boolean) {
  const go = useGo();
  const { isDesktop } = useWidth();
  const [{ section = 'listings', id: openId }, setParams] = useScreenParams('Moderation');
  const list = useRef<FlashListRef<Item>>(null);
  const index = items.findIndex(({ id }) => id === openId);
  const firstId = items[0]?.id;

  // The address holds the choice, so that a live update never swaps the item under the moderator's eyes.
  useEffect(() => {
    if (isDesktop && isSettled && !openId && firstId) setParams({ section, id: firstId });
  }, [isDesktop, isSettled, openId, firstId, section, setParams]);

  function step(by: number) {
    const to = Math.max(0, index + by);
    if (!items[to]) return;
    setParams({ id: items[to].id });
    void list.current?.scrollToIndex({ index: to, viewPosition: 0.5 });
  }
  useShortcuts(isDesktop ? { J: () => step(1), K: () => step(-1) } : {});

  return {
    list,
    openId,
    isDesktop,
    open: (id: string) => (isDesktop ? setParams({ id }) : go.to('Moderation', { section, id })),
    openNext() {
      const next = items[index + 1] ?? items.find(({ id }) => id !== openId);
      if (next || isDesktop) setParams({ id: next?.id });
      else go.back();
    },
  };
}
