import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDollars } from '@/lib/usage/dollars';
import { dollarsFor, type PricedItem } from '@/lib/usage/prices';
import type { UsageSummary } from '@/lib/usage/summary';

const ICONS: Record<PricedItem, IconName> = {
  postRead: 'newspaper',
  userRead: 'people',
  messageRead: 'mail-open',
  post: 'create',
  postWithLink: 'link',
  reply: 'chatbubble',
  message: 'paper-plane',
  reaction: 'heart',
  undo: 'arrow-undo',
  altText: 'image',
};

export function Breakdown({ items }: Pick<UsageSummary, 'items'>) {
  const { t } = useTranslation();
  return (
    <Section title={t('network.usage.breakdown')} note={t('network.usage.once')}>
      {items.length === 0 && (
        <Text tone="muted" className="p-4">
          {t('network.usage.nothing')}
        </Text>
      )}
      {items.map(({ item, count, dollars }) => (
        <Row
          key={item}
          icon={ICONS[item]}
          label={t(`network.usage.items.${item}`)}
          hint={t('network.usage.each', {
            quantity: count,
            price: formatDollars(dollarsFor([{ item, count: 1 }]), 3),
          })}
          trailing={
            <Text variant="name" className="pe-2">
              {formatDollars(dollars)}
            </Text>
          }
        />
      ))}
    </Section>
  );
}
