import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

export type Anchor = (field: string) => (view: View | null) => void;

/** Scrolls a long form to the highest of some fields. */
export function useFieldAnchors() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const views = useRef<Record<string, View | null>>({});

  const anchor: Anchor = field => view => void (views.current[field] = view);

  function reveal(fields: string[]) {
    let highest = Infinity;
    for (const field of fields) {
      if (!content.current) return;
      views.current[field]?.measureLayout(content.current, (_x, y) => {
        highest = Math.min(highest, y);
        scroller.current?.scrollTo({ y: highest });
      });
    }
  }
  return { scroller, content, anchor, reveal };
}
