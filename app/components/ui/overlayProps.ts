import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  /** Called for Escape and for Back. */
  onClose: () => void;
  children: ReactNode;
}
