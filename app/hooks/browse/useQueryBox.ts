import { tidyLine } from '@marketplace/contract/text';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useReply } from '../api/useReply';
import { useAfterTyping } from './useAfterTyping';
import { useRecentSearches } from './useRecentSearches';

const SUGGESTED_FROM = 2;

/** What is being typed. It is state of its own, so that a key press draws the box and not the results. */
export function useQueryBox(searched: string, onSearch: (words: string) => void) {
  const { add } = useRecentSearches();
  const [box, setBox] = useState({ text: searched, searched, isTyping: false });
  // The address changed by other means, such as Back or a recent search.
  if (box.searched !== searched) setBox(box.isTyping && searched ? { ...box, searched } : { text: searched, searched, isTyping: false });

  const searchSoon = useAfterTyping((text: string) => onSearch(tidyLine(text)));

  function type(text: string) {
    setBox({ ...box, text, isTyping: true });
    searchSoon(text);
  }

  function submit(text: string) {
    searchSoon.cancel();
    setBox({ ...box, text, isTyping: false });
    onSearch(tidyLine(text));
    add(tidyLine(text));
    if (text) Keyboard.dismiss();
  }

  const isSuggesting = box.isTyping && searched.length >= SUGGESTED_FROM;
  const completions = useReply('GET /suggestions/search', { query: { q: searched }, enabled: isSuggesting });
  const suggestions = isSuggesting ? (completions.data?.items ?? []).filter(words => words !== searched.toLowerCase()) : [];

  return { text: box.text, type, submit, suggestions };
}
