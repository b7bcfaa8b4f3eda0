import { serverUrl } from '../../utils/serverUrl';
import { useServerInfo } from '../useServerInfo';

/** Where the links that people pass on point. */
export const useSiteOrigin = (): string => useServerInfo()?.publicUrl ?? serverUrl();
