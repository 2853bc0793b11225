import { useWindowDimensions, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay';

// iOS refuses to present a picker, or a second modal, while a modal is open or still closing.
// A view laid over the window presents nothing, so a menu's choice can open anything at once.
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { width, height } = useWindowDimensions();
  return (
    <FullWindowOverlay>
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={{ width, height }}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
