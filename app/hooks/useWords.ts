import { useContext } from 'react';
import { WordsContext } from '../contexts/presentation';

/** `t` for the app's wording, and `language` for the contract's labels and formatters. */
export const useWords = () => useContext(WordsContext);
