import { View } from 'react-native';
import { pictureUrl } from '@/lib/post/pictures';
import { Icon } from './Icon';
import { Picture } from './Picture';

const SIZES = {
  tiny: { frame: 'size-6 rounded-[10px]', icon: 12 },
  small: { frame: 'size-10 rounded-control', icon: 18 },
  medium: { frame: 'size-[52px] rounded-avatar', icon: 24 },
  large: { frame: 'size-24 rounded-panel', icon: 44 },
};

export function Avatar({
  uri,
  size = 'medium',
}: {
  uri: string | null;
  size?: keyof typeof SIZES;
}) {
  const { frame, icon } = SIZES[size];
  if (uri) return <Picture uri={pictureUrl(uri, 'small')} className={`bg-control ${frame}`} />;
  return (
    <View className={`items-center justify-center bg-control ${frame}`}>
      <Icon name="person" size={icon} />
    </View>
  );
}
