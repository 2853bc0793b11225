import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf } from '@/lib/failure';
import { pickPhotos } from '@/platform/photos';
import { showFailure } from '@/store/overlays';

/** `pick` passes each chosen photo to `take`, and tells the user if either of them fails. */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);

  function report(error: unknown) {
    const settings = { label: t('common.openSettings'), onPress: () => void openSettings() };
    showFailure(error, failureOf(error).kind === 'cameraDenied' ? settings : undefined);
  }

  const pick: typeof pickPhotos = async (request, take) => {
    setPicking(true);
    await pickPhotos(request, take).catch(report);
    setPicking(false);
  };

  return { pick, picking };
}
