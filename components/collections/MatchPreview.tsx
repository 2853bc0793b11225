import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MatchRule } from '@/lib/collections/rules';
import { matchRanges } from '@/lib/words/matcher';
import { useMatchPreviewQuery } from '@/store/collections';
import { RichText } from '../post/RichText';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** What the rule would gather from this device. It asks nothing of the network. */
export function MatchPreview({ terms, excludedTerms, matchMode }: MatchRule) {
  const { t } = useTranslation();
  const { data } = useMatchPreviewQuery({ terms, excludedTerms, matchMode });
  if (!data) return null;
  const { count, complete, newest } = data;
  const amount = complete ? 'some' : 'many';
  return (
    <Section title={t('collections.preview.title')}>
      <Text
        aria-live="polite"
        variant="label"
        tone={count > 0 ? 'accent' : 'muted'}
        className="p-3"
      >
        {t(`collections.preview.${count > 0 ? amount : 'none'}`, { count })}
      </Text>
      {newest.map(({ post, terms: matched }) => (
        <View key={post.firstId} className="mx-3 gap-1 border-t border-line py-3">
          <Text variant="name" numberOfLines={1}>
            {post.author.name}
          </Text>
          <RichText text={post.text} numberOfLines={8} highlights={matchRanges(post, matched)} />
        </View>
      ))}
    </Section>
  );
}
