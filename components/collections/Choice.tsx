import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../ui/Section';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

type Props<Value extends string> = ComponentProps<typeof Segments<Value>> & {
  label: string;
  hint: string;
};

/** Segments laid out like a field, with what the chosen one means beneath. */
export function Choice<Value extends string>({ hint, ...segments }: Props<Value>) {
  return (
    <View className="gap-2">
      <SectionTitle>{segments.label}</SectionTitle>
      <Segments {...segments} />
      <Text variant="small" tone="muted" className="px-3">
        {hint}
      </Text>
    </View>
  );
}
