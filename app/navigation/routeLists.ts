import { isTabName, TAB_NAMES, type TabName } from '../hooks/useGo';
import { ROUTES, type Route } from './routes';

export type NamedRoute<Name = string> = Route & { name: Name };

export const TAB_ROUTES: NamedRoute<TabName>[] = TAB_NAMES.map(name => ({ ...ROUTES[name], name }));

export const STACK_ROUTES: NamedRoute[] = Object.entries(ROUTES).flatMap(([name, route]) => (isTabName(name) ? [] : { ...route, name }));
