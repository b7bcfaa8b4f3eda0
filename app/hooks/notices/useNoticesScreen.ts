import { useContext, useEffect, useState } from 'react';
import { ScreenPlaceContext } from '../../contexts/screenPlace';
import { useMarkReadMutation } from '../../queries/notices';
import { useExchangeRate } from '../search/useExchangeRate';
import { meaningOf } from './noticeTable';
import { useNotices } from './useNotices';

/** Seeing the list marks it read; what was unread stays marked as new until the screen is left. */
export function useNoticesScreen() {
  const pages = useNotices();
  const { cdfPerUsd } = useExchangeRate();
  const { focused } = useContext(ScreenPlaceContext);
  const { mutate: markRead } = useMarkReadMutation({ showsOwnError: true });

  const [newIds, setNewIds] = useState<string[]>([]);
  const arrivals = pages.items.filter(({ id, read }) => !read && !newIds.includes(id));
  if (arrivals.length > 0) setNewIds([...newIds, ...arrivals.map(({ id }) => id)]);

  const newestUnreadId = pages.items.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (focused && newestUnreadId) markRead({ body: { upTo: newestUnreadId } });
  }, [focused, newestUnreadId, markRead]);

  const items = pages.items.flatMap(({ id, event, createdAt }) => {
    const meaning = meaningOf(event, cdfPerUsd);
    return meaning ? { ...meaning, id, createdAt, isNew: newIds.includes(id) } : [];
  });
  return { ...pages, items };
}
