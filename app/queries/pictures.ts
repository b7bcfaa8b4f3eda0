import { queryOptions, useQueries } from '@tanstack/react-query';
import { downloadPicture } from '../services/sharing/downloadPicture';

const pictureQuery = (path: string) =>
  queryOptions({ queryKey: [path], queryFn: ({ signal }) => downloadPicture(path, signal), staleTime: Infinity, gcTime: 0 });

/** They are dropped with their screen, even midway, so that the next screen has the line and a later visit never shares an old price. */
export const usePictureQueries = (paths: string[]) => useQueries({ queries: paths.map(pictureQuery) });
