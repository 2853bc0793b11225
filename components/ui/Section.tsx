import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

export function SectionTitle({
  children,
  className = '',
}: {
  children: string;
  className?: string;
}) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      tone="muted"
      className={`max-w-full self-start px-3 ${className}`}
    >
      {children}
    </Text>
  );
}

/** A titled card of rows, with an optional note beneath. */
export function Section({
  title,
  note,
  children,
}: PropsWithChildren<{ title?: string; note?: string }>) {
  return (
    <View className="gap-2.5 pt-2">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card className="p-2">{children}</Card>
      {note ? (
        <Text variant="small" tone="muted" className="px-3">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
