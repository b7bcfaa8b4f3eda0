import type { NoticeEvent } from '@marketplace/contract/api/notices';

export interface NoticeWords {
  text: string;
  detail?: string | null;
}

/** The phone's own notifications. They are local: no token is made, and no push provider is involved. */
export interface SystemNotifications {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, once for each installation. */
  askPermission(): Promise<void>;
  show(id: string, event: NoticeEvent, words: NoticeWords): Promise<void>;
  clear(): Promise<void>;
  /** Also gives the tap that started the app. Returns a function that stops listening. */
  onTap(listener: (event: NoticeEvent) => void): () => void;
  /** Whether the system should wake the closed app now and then. */
  setWaking(isWanted: boolean): Promise<void>;
}
