import { create } from 'zustand';
import { failureText } from '../utils/failure';

export interface ToastMessage {
  text: string;
  tone?: 'neutral' | 'success' | 'danger';
  actions?: { label: string; onPress: () => void }[];
}

/** One toast at a time: the latest replaces the one before. */
export const useCurrentToast = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export const showToast = (toast: ToastMessage): void => useCurrentToast.setState({ toast });
export const hideToast = (): void => useCurrentToast.setState({ toast: null });
export const showFailure = (error: unknown): void => showToast({ text: failureText(error), tone: 'danger' });

interface Footer {
  height: number;
  /** The tab bar may be under it. */
  isTab: boolean;
}

/** The footer of the screen in front, if it has one. */
export const useFooterInFront = create<{ footer: Footer | null }>(() => ({ footer: null }));

/** Lasts until the function that it gives is called. */
export function keepToastsAbove(footer: Footer): () => void {
  useFooterInFront.setState({ footer });
  return () => useFooterInFront.setState(state => (state.footer === footer ? { footer: null } : state));
}
