import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { MAIN_BUTTON_ROOM, useTabBarFrame, useWide } from '@/hooks/useLayout';
import { useObservable } from '@/hooks/useObservable';
import { overlays, TOAST_MS } from '@/store/overlays';
import { Icon } from './Icon';
import { OnKeyboard } from './keyboard';
import { mainButtonShown } from './MainButton';
import { Appear } from './motion';
import { Tap } from './Tap';
import { Text } from './Text';
import { SHADOWS } from './theme/tokens';

const WIDTH = { width: '100%', maxWidth: 440 } as const;

/** Shows what `showToast` says, above the tab bar and the main button. */
export function ToastHost() {
  const toast = useObservable(overlays.toast);
  const bar = useTabBarFrame();
  const wide = useWide();
  const raised = useObservable(mainButtonShown) && !wide;

  useEffect(() => {
    if (!toast) return;
    // Phones are told outright; a browser reads the status region below.
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => overlays.toast.set(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  return (
    <OnKeyboard bottom={bar.bottom + bar.height + (raised ? MAIN_BUTTON_ROOM + 8 : 20)}>
      <View role="status" pointerEvents="box-none" className="items-center px-5">
        {toast && (
          <Appear rise style={WIDTH}>
            <View
              className="min-h-14 flex-row items-center gap-2.5 rounded-card bg-inverse px-4"
              style={SHADOWS.floating}
            >
              <Icon name={toast.icon ?? 'checkmark-circle'} tone="onInverse" />
              <Text variant="label" tone="onInverse" className="shrink py-3">
                {toast.text}
              </Text>
              {action && (
                <Tap
                  label={action.label}
                  onPress={() => {
                    overlays.toast.set(null);
                    action.onPress();
                  }}
                  className="ms-auto min-h-11 min-w-11 max-w-[40%] justify-center"
                >
                  <Text variant="button" tone="onInverse" className="text-center underline">
                    {action.label}
                  </Text>
                </Tap>
              )}
            </View>
          </Appear>
        )}
      </View>
    </OnKeyboard>
  );
}
