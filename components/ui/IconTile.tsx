import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TINTS, type Tint } from './tones';

export function IconTile({ icon, tint = 'accent' }: { icon: IconName; tint?: Tint }) {
  return (
    <View className={`size-11 items-center justify-center rounded-control ${TINTS[tint]}`}>
      <Icon name={icon} tone={tint} />
    </View>
  );
}
