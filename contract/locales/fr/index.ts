import type { Locale } from '../types';
import { catalogue } from './catalogue';
import { formats } from './formats';
import * as landing from './landing';
import { permissions } from './permissions';
import * as server from './server';

export const fr: Locale = { formats, catalogue, landing, deferred: () => import('./deferred'), server, permissions };
