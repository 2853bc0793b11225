import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRoomy } from '@/hooks/useLayout';
import type { Editor } from '@/lib/compose/editor';
import { LONGEST_ALT_TEXT, type DraftPhoto } from '@/lib/compose/types';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { DraftPicture } from './DraftPicture';

interface Props {
  editor: Editor;
  photos: DraftPhoto[];
  locked?: boolean;
}

/** A draft's photos, each of which can be described or removed. */
export function DraftPhotos({ editor, photos, locked }: Props) {
  const { t } = useTranslation();
  const roomy = useRoomy();
  const [describedKey, setDescribedKey] = useState<string | null>(null);
  if (photos.length === 0) return null;

  const described = photos.find((photo) => photo.key === describedKey);
  const close = () => setDescribedKey(null);
  const describe = (alt: string) =>
    editor.change({ photos: photos.map((each) => (each === described ? { ...each, alt } : each)) });

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={photo.key}>
          <Tap
            label={t('compose.photos.describe', { position: index + 1 })}
            disabled={locked}
            onPress={() => setDescribedKey(photo.key)}
            className="rounded-control"
          >
            <DraftPicture photo={photo} className="size-28" />
            <View className="absolute bottom-1.5 start-1.5 flex-row items-center gap-0.5 rounded-xl bg-black/70 px-2 py-1">
              <Icon name={photo.alt.trim() ? 'checkmark' : 'add'} size={12} tone="onPicture" />
              <Text variant="overline" tone="onPicture">
                {t('compose.photos.altBadge')}
              </Text>
            </View>
          </Tap>
          <IconButton
            icon="close"
            variant="onPicture"
            label={t('compose.photos.remove', { position: index + 1 })}
            disabled={locked}
            onPress={() => editor.change({ photos: photos.filter((each) => each !== photo) })}
            className="absolute end-0 top-0"
          />
        </View>
      ))}
      {described && (
        <Sheet
          open
          title={t('compose.photos.altTitle')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <DraftPicture
            photo={described}
            fit="contain"
            className={`w-full ${roomy ? 'h-40' : 'h-20'}`}
          />
          <Field
            multiline
            label={t('compose.photos.alt')}
            hint={t('compose.photos.altHint', { limit: LONGEST_ALT_TEXT })}
            maxLength={LONGEST_ALT_TEXT}
            value={described.alt}
            onChangeText={describe}
            className="mt-2"
          />
        </Sheet>
      )}
    </View>
  );
}
