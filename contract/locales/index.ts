// One line a language, under its ISO 639 code.
export { en } from './en';
export { fr } from './fr';
