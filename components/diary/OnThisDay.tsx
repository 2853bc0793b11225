import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import type { DiaryFilter } from '@/lib/diary/types';
import { useAnniversaryCountQuery } from '@/store/diary';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

/** Appears only on a date that has entries from earlier years. */
export function OnThisDay({ onOpen }: { onOpen: (filter: DiaryFilter) => void }) {
  const { t } = useTranslation();
  const filter = { kind: 'anniversary', day: startOfDay(useNow()).getTime() } as const;
  const { currentData: count } = useAnniversaryCountQuery(filter.day);
  if (!count) return null;
  return (
    <Card className="mb-2 p-1.5">
      <Row
        icon="calendar"
        tint="warn"
        label={t('diary.filters.anniversary')}
        hint={t('diary.anniversary', { count })}
        onPress={() => onOpen(filter)}
      />
    </Card>
  );
}
