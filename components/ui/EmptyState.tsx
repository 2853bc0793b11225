import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useRoomy } from '@/hooks/useLayout';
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

/** Fills the room that it is given, and scrolls where large text or a low window outgrows it. */
export function EmptyState({ icon, title, hint, action, children }: Props) {
  const roomy = useRoomy();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow items-center justify-center gap-2 px-6 ${roomy ? 'py-14' : 'py-4'}`}
    >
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
      <Text tone="muted" className="w-full max-w-xs text-center web:text-balance">
        {hint}
      </Text>
      {action && <Button {...action} variant="soft" compact className="mt-4" />}
      {children}
    </ScrollView>
  );
}
