import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useAppLock } from '@/hooks/useAppLock';
import { Button } from '../ui/Button';
import { Mark } from '../ui/Mark';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';

/**
 * Covers the app, open sheets included, until its owner unlocks it. What is beneath stays mounted,
 * so nothing typed is lost. Render it only once the preferences have loaded.
 */
export function LockGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { locked, unlock } = useAppLock();
  return (
    <>
      <View aria-hidden={locked} collapsable={false} style={{ flex: 1, opacity: locked ? 0 : 1 }}>
        {children}
      </View>
      {locked && (
        <Overlay label={t('diary.lock.title')} onClose={() => BackHandler.exitApp()}>
          <View className="flex-1 items-center justify-center gap-2 bg-page p-8">
            <Mark size={96} />
            <Text role="heading" variant="figure" className="mt-6 text-center">
              {t('diary.lock.title')}
            </Text>
            <Text tone="muted" className="text-center">
              {t('diary.lock.message')}
            </Text>
            <Button
              icon="lock-open"
              label={t('diary.lock.unlock')}
              onPress={unlock}
              className="mt-8 w-72"
            />
          </View>
        </Overlay>
      )}
    </>
  );
}
