import { tidyLine } from '@marketplace/contract/text';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCompletionsQuery } from '../../queries/search';
import { useDebouncedCallback } from '../useDebouncedCallback';
import { useRecentSearches } from './useRecentSearches';

const SUGGESTED_FROM = 2;

/** What is being typed. It is state of its own, so that a key press draws the box and not the results. */
export function useQueryBox(searched: string, onSearch: (words: string) => void) {
  const { add } = useRecentSearches();
  const [box, setBox] = useState({ text: searched, searched, isTyping: false });
  // Typed text that has not reached the URL yet. Any other change to the URL, such as Back or a recent search, replaces the text.
  const [awaited, setAwaited] = useState<string[]>([]);
  if (box.searched !== searched) {
    const turn = awaited.indexOf(searched);
    setBox(turn >= 0 ? { ...box, searched } : { text: searched, searched, isTyping: false });
    setAwaited(turn >= 0 ? awaited.slice(turn + 1) : []);
  }

  const searchSoon = useDebouncedCallback((text: string) => {
    const words = tidyLine(text);
    if (words !== searched) setAwaited(earlier => [...earlier, words]);
    onSearch(words);
  });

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
  const completions = useCompletionsQuery(searched, isSuggesting);
  const suggestions = isSuggesting ? (completions.data?.items ?? []).filter(words => words !== searched.toLowerCase()) : [];

  return { text: box.text, type, submit, suggestions };
}
