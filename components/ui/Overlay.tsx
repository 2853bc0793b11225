import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { ThemeScope } from './theme/Theme';
import { useBrowserBack } from './useBrowserBack';

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Covers the whole window and holds the focus. Escape and Back close it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useBrowserBack(onClose);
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
