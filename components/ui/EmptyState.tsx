import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Action } from '@/store/overlays';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
  action?: Action;
}

/** In a lower window the picture would push the words and the action out of sight. */
const ROOMY_FROM = 600;

export function EmptyState({ icon, title, hint, action, children }: Props) {
  const roomy = useWindowDimensions().height >= ROOMY_FROM;
  return (
    <View className={`grow items-center justify-center gap-2 px-6 ${roomy ? 'py-14' : 'py-4'}`}>
      {roomy ? (
        <Card className="mb-4 size-24 items-center justify-center">
          <Icon name={icon} size={42} tone="bright" />
        </Card>
      ) : (
        <Icon name={icon} size={30} tone="bright" />
      )}
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        className="max-w-full text-center uppercase"
      >
        {title}
      </Text>
      <Text tone="muted" className="w-full max-w-xs text-center">
        {hint}
      </Text>
      {action && <Button {...action} variant="soft" compact className="mt-4" />}
      {children}
    </View>
  );
}
