import { Fragment } from 'react';
import { Modal } from 'react-native';
import { useCloseOnBack } from '../../hooks/site/useCloseOnBack';
import type { OverlayProps } from './overlayProps';

/** Covers the whole window for as long as it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useCloseOnBack(onClose);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose} aria-label={label}>
      {children}
    </Modal>
  );
}

/** Only iOS needs one. */
export const OverlayHost = Fragment;
