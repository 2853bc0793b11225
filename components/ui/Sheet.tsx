import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoomy, useWide } from '@/hooks/useLayout';
import { Glass } from './Glass';
import { AboveKeyboard } from './keyboard';
import { Appear } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. It should hold a way out. */
  footer?: ReactNode;
}

const PANEL = { width: '100%', maxWidth: 520, flexShrink: 1 } as const;

/** Rises from the foot of a phone; floats in the middle of a tablet. */
export function Sheet({ open, title, onClose, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const roomy = useRoomy();
  const floats = useWide() && roomy;
  useEffect(() => {
    if (open && Keyboard.isVisible()) Keyboard.dismiss();
  }, [open]);
  if (!open) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <Appear style={StyleSheet.absoluteFill}>
        <Glass className="bg-scrim" />
      </Appear>
      <AboveKeyboard>
        <View
          className={`flex-1 items-center ${floats ? 'justify-center pb-4' : 'justify-end'}`}
          style={{ paddingTop: top + (roomy ? 16 : 8) }}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 cursor-default outline-none"
          />
          <Appear rise style={PANEL}>
            <View
              className={`shrink gap-3 border border-line bg-card pt-3 ${floats ? 'rounded-sheet' : 'rounded-t-sheet'}`}
              style={{ paddingBottom: floats ? 24 : Math.max(bottom, roomy ? 20 : 12) }}
            >
              {roomy && (
                <View
                  className={`h-1.5 w-12 self-center rounded-full ${floats ? '' : 'bg-rule'}`}
                />
              )}
              <Text role="heading" aria-level={2} variant="heading" className="px-8 text-center">
                {title}
              </Text>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-2 px-5 pb-1"
              >
                {children}
              </ScrollView>
              {footer && <View className="gap-2 px-5">{footer}</View>}
            </View>
          </Appear>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}
