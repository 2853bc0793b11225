import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useGo } from '@/hooks/useGo';
import { describeFailure } from '@/locales/failures';
import { showToast } from '@/store/overlays';
import { useKeepLinkedPostMutation } from '@/store/transfer';

export function LinkForm() {
  const { t } = useTranslation();
  const go = useGo();
  const [pasted, setPasted] = useState('');
  const [keep, { error, isLoading, reset }] = useKeepLinkedPostMutation();

  async function add() {
    const { data } = await keep(pasted);
    if (!data) return;
    setPasted('');
    showToast({
      icon: 'bookmark',
      text: t(data.added ? 'transfer.link.added' : 'transfer.link.known'),
      action: {
        label: t('transfer.link.open'),
        onPress: () => go('DiaryEntry', { postId: data.postId }),
      },
    });
  }

  return (
    <View className="gap-3 p-2.5">
      <Field
        hideLabel
        icon="link"
        label={t('transfer.link.label')}
        placeholder={t('transfer.link.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={isLoading}
        value={pasted}
        error={error && describeFailure(error)}
        onChangeText={(text) => {
          setPasted(text);
          reset();
        }}
        onSubmitEditing={add}
      />
      <Button
        compact
        label={t('transfer.link.action')}
        busy={isLoading}
        disabled={!pasted.trim()}
        onPress={add}
      />
    </View>
  );
}
