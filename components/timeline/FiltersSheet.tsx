import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFilter } from '@/hooks/useFeed';
import { SWITCHES, type TimelineFilter } from '@/lib/timeline/filter';
import { applyFilter } from '@/store/filter';
import { TermsField } from '../collections/TermsField';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/Row';
import { SectionTitle } from '../ui/Section';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';

const GROUPINGS = ['none', 'screenName'] as const;
const ICONS = {
  hideMedia: 'image',
  hideLinks: 'link',
  hideReposts: 'repeat',
  hideReplies: 'chatbubbles',
  oldestFirst: 'swap-vertical',
} as const;

export function FiltersSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(useFilter());
  const words = useRef<ComponentRef<typeof TermsField>>(null);
  const change = (changes: Partial<TimelineFilter>) =>
    setDraft((current) => ({ ...current, ...changes }));

  function apply() {
    const mutedWords = words.current?.finish();
    if (!mutedWords) return;
    dispatch(applyFilter({ ...draft, mutedWords }));
    onClose();
  }

  return (
    <Sheet
      open
      title={t('timeline.filters')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button variant="quiet" label={t('common.cancel')} onPress={onClose} className="grow" />
          <Button label={t('timeline.apply')} onPress={apply} className="grow" />
        </View>
      }
    >
      <SectionTitle>{t('timeline.grouping')}</SectionTitle>
      <Segments
        label={t('timeline.grouping')}
        options={GROUPINGS.map((value) => ({ value, label: t(`timeline.groups.${value}`) }))}
        value={draft.groupBy}
        onChange={(groupBy) => change({ groupBy })}
      />
      <View className="my-2 rounded-panel bg-page p-1">
        {SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            icon={ICONS[name]}
            label={t(`timeline.switches.${name}`)}
            value={draft[name]}
            onChange={(value) => change({ [name]: value })}
          />
        ))}
      </View>
      <TermsField
        ref={words}
        label={t('timeline.mutedWords')}
        terms={draft.mutedWords}
        onChange={(mutedWords) => change({ mutedWords })}
      />
    </Sheet>
  );
}
