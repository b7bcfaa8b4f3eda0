import { useEffect } from 'react';
import { reloadIfReplaced } from '../../services/site/offlineCopy';
import { log } from '../../utils/log';

export function useReloadIfReplaced(hasDownloadFailed: boolean): void {
  useEffect(() => {
    if (hasDownloadFailed) reloadIfReplaced().catch(log.warn);
  }, [hasDownloadFailed]);
}
