import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

export type Anchor = (field: string) => (view: View | null) => void;

/** Scrolls a long form to the topmost of some fields. A field without an anchor counts as the top of the form. */
export function useFieldAnchors() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const views = useRef<Record<string, View | null>>({});

  const anchor: Anchor = useCallback(field => view => void (views.current[field] = view), []);

  function reveal(fields: string[]) {
    let highest = Infinity;
    function riseTo(y: number) {
      highest = Math.min(highest, y);
      scroller.current?.scrollTo({ y: highest });
    }
    for (const field of fields) {
      const view = views.current[field];
      if (view && content.current) view.measureLayout(content.current, (_x, y) => riseTo(y));
      else riseTo(0);
    }
  }
  return { scroller, content, anchor, reveal };
}
