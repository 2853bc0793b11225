import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';

const BARS = ['h-10', 'h-24', 'h-16', 'h-32', 'h-28', 'h-44', 'h-20'];

export function ChartsLoading() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      <View className="my-3 h-3 w-56 self-center rounded-full bg-control" />
      <View className="flex-row flex-wrap gap-3">
        {[0, 1].map((pair) => (
          <View key={pair} className="shrink grow basis-80 flex-row gap-3">
            {[0, 1].map((tile) => (
              <Card key={tile} className="flex-1 gap-3.5 p-4">
                <View className="size-11 rounded-control bg-control" />
                <View className="h-3 w-3/5 rounded-full bg-control" />
              </Card>
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-3">
        {[0, 1].map((chart) => (
          <Card key={chart} className="shrink grow basis-80 gap-3 p-5">
            <View className="h-3 w-1/3 rounded-full bg-control" />
            <View className="h-5 w-2/3 rounded-full bg-control" />
            <View className="mt-4 flex-row items-end gap-1.5">
              {BARS.map((height) => (
                <View key={height} className={`flex-1 rounded-xl bg-control ${height}`} />
              ))}
            </View>
          </Card>
        ))}
      </View>
    </View>
  );
}
