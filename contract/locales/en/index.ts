import type { Locale } from '../types';
import { catalogue } from './catalogue';
import { formats } from './formats';

export const en: Locale = { formats, catalogue };
