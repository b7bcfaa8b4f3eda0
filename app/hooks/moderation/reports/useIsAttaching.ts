import { useIsMutating } from '@tanstack/react-query';
import { ATTACHING } from '../../../queries/reports';

/** A report or an answer waits for its pictures before it can be sent. */
export const useIsAttaching = (): boolean => useIsMutating({ mutationKey: ATTACHING }) > 0;
