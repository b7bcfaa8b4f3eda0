import { useQueries } from '@tanstack/react-query';
import { downloadPicture } from '../services/sharing/downloadPicture';

/** They are dropped with their screen, so that a later visit never shares an old price. */
export const usePictureQueries = (paths: string[]) =>
  useQueries({
    queries: paths.map(path => ({ queryKey: [path], queryFn: () => downloadPicture(path), staleTime: Infinity, gcTime: 0 })),
  });
