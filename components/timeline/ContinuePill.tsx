import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReading } from '@/hooks/useFeed';
import { useOtherDevicePlaceQuery } from '@/store/sync';
import { Pill } from './Pill';

/** Offers the place that another device has read to since this one last did. */
export function ContinuePill({ onJump }: { onJump: (id: string) => void }) {
  const { t } = useTranslation();
  const reading = useReading('home');
  const { data: other } = useOtherDevicePlaceQuery();
  const [settled, setSettled] = useState<{ id: string; at: number } | null>(reading.place);
  if (!other || other.at <= (settled?.at ?? 0) || other.id === settled?.id) return null;
  return (
    <Pill
      icon="phone-portrait"
      label={t('timeline.continue')}
      onDismiss={() => setSettled(other)}
      onPress={() => {
        setSettled(other);
        onJump(other.id);
      }}
    />
  );
}
