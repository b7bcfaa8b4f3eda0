import { Fragment } from 'react';
import { Modal, Platform } from 'react-native';
import { useCloseOnBack } from '../../hooks/site/useCloseOnBack';
import type { OverlayProps } from './overlayProps';

// In a browser a fade shows nothing for its first frames, and ignores Escape until its last.
const ENTRANCE = Platform.OS === 'web' ? 'none' : 'fade';

/** Covers the whole window for as long as it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useCloseOnBack(onClose);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType={ENTRANCE} onRequestClose={onClose} aria-label={label}>
      {children}
    </Modal>
  );
}

/** Only iOS needs one. */
export const OverlayHost = Fragment;
