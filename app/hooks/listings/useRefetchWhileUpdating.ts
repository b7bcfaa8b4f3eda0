import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';

// Buyers' apps are not told of an approval.
const POLL_MS = 30_000;

/** Brings a listing back to the screen in view once its edit is approved. A screen that is mounted but out of view spends no data. */
export function useRefetchWhileUpdating(isUpdating: boolean, refetch: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      if (!isUpdating) return undefined;
      const timer = setInterval(() => focusManager.isFocused() && refetch(), POLL_MS);
      return () => clearInterval(timer);
    }, [isUpdating, refetch])
  );
}
