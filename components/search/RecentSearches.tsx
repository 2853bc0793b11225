import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showFailure } from '@/store/overlays';
import { useForgetSearchMutation, useRecentSearchesQuery } from '@/store/search';
import { Body } from '../ui/Body';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function RecentSearches({ onChoose }: { onChoose: (text: string) => void }) {
  const { t } = useTranslation();
  const { data: recent } = useRecentSearchesQuery();
  const [forget] = useForgetSearchMutation();
  const hint = t('discussion.search.start.hint');
  if (!recent) return null;
  return (
    <Body>
      {recent.length === 0 ? (
        <EmptyState icon="search" title={t('discussion.search.start.title')} hint={hint} />
      ) : (
        <Section title={t('discussion.search.recent')} note={hint}>
          {recent.map((text) => (
            <View key={text} className="flex-row items-center">
              <Row
                icon="time"
                label={text}
                trailing={null}
                onPress={() => onChoose(text)}
                className="flex-1"
              />
              <IconButton
                variant="plain"
                icon="close"
                label={t('common.remove', { name: text })}
                onPress={() => void forget(text).unwrap().catch(showFailure)}
              />
            </View>
          ))}
        </Section>
      )}
    </Body>
  );
}
