import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { pictureUrl } from '@/lib/post/pictures';
import type { Media } from '@/lib/post/types';
import { Picture } from '../ui/Picture';

/** One picture, fitted to the window so that a pan stops at its edges. */
export function Slide({ item }: { item: Media }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const aspect =
    item.width && item.height ? item.width / item.height : window.width / window.height;
  const width = Math.min(window.width, window.height * aspect);
  const small = pictureUrl(item.url, 'small');
  const full = pictureUrl(item.url, 'full');
  return (
    <View style={{ width, height: width / aspect }}>
      {/* The card's copy is cached, so it shows at once and also offline. */}
      {small !== full && <Picture uri={small} fit="contain" className="absolute size-full" />}
      <Picture
        uri={full}
        alt={item.alt || t('discussion.viewer.picture')}
        fit="contain"
        className="absolute size-full"
      />
    </View>
  );
}
