import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { ReturnToWelcome, useOnline } from '@/hooks/useAccount';
import { useTransfer } from '@/hooks/useTransfer';
import { formatDollars } from '@/lib/usage/dollars';
import { dollarsFor, type PricedItem } from '@/lib/usage/prices';
import { showMenu } from '@/store/overlays';

/** The network does not say how many bookmarks there are, so the user sets a limit instead. */
const LIMITS = [100, 1000] as const;

const priceOf = (count: number, ...items: PricedItem[]) =>
  formatDollars(dollarsFor(items.map((item) => ({ item, count }))), 3);

const costOf = (most: number) => ({
  most,
  least: priceOf(most, 'postRead'),
  likely: priceOf(most, 'postRead', 'userRead'),
});

export function BookmarksRow() {
  const { t } = useTranslation();
  const { importBookmarks } = useTransfer();
  const sessionLost = use(ReturnToWelcome) !== null;
  const connected = useOnline() && !sessionLost;

  const askHowMany = () =>
    showMenu({
      title: t('transfer.bookmarks.action'),
      message: t('transfer.bookmarks.cost', {
        post: priceOf(1, 'postRead'),
        user: priceOf(1, 'userRead'),
      }),
      items: [
        ...LIMITS.map((most) => ({
          icon: 'bookmark' as const,
          label: t('transfer.bookmarks.latest', { most }),
          hint: t('transfer.bookmarks.latestCost', costOf(most)),
          onPress: () => importBookmarks(most),
        })),
        {
          icon: 'bookmarks',
          label: t('transfer.bookmarks.all'),
          hint: t('transfer.bookmarks.allCost', costOf(LIMITS[0])),
          onPress: () => importBookmarks(null),
        },
      ],
    });

  return (
    <Row
      icon="bookmarks"
      label={t('transfer.bookmarks.action')}
      hint={t(connected ? 'transfer.bookmarks.hint' : 'transfer.bookmarks.needsConnection')}
      disabled={!connected}
      onPress={askHowMany}
    />
  );
}
