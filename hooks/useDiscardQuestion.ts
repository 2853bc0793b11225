import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/store/overlays';

/** Asks before a screen with unsaved changes closes. Returns the way to leave without the question. */
export function useDiscardQuestion(changed: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    const question = t('common.discard', { returnObjects: true });
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
