import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { ThemeScope } from './theme/Theme';

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Covers the whole window and holds the focus. Escape and Android's back button close it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
