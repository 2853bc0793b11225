import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { suggestAccounts } from '@/lib/insights/suggestions';
import { SAMPLE_SIZE } from '@/lib/insights/types';
import { useCachedAuthorsQuery, useRecentProfilesQuery } from '@/store/profiles';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { AccountRow } from './AccountRow';

interface Props {
  onChoose: (handle: string) => void;
  onClose: () => void;
}

export function AccountPicker({ onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [typed, setTyped] = useState('');
  const { data: recent = [] } = useRecentProfilesQuery();
  const { data: cached = [] } = useCachedAuthorsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const { groups, unlisted, best } = suggestAccounts(typed, { you: [user], recent, cached });
  return (
    <Sheet
      open
      title={t('insights.picker.title')}
      onClose={onClose}
      footer={<Button variant="inverse" label={t('common.cancel')} onPress={onClose} />}
    >
      <Field
        hideLabel
        icon="search"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        label={t('insights.picker.field')}
        placeholder={t('insights.picker.field')}
        error={typed.trim() && !best ? t('failures.invalidHandle') : null}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => best && onChoose(best)}
      />
      {unlisted !== null && (
        <Row
          icon="at"
          label={t('insights.picker.lookUp', { handle: unlisted })}
          hint={t('insights.picker.lookUpHint', { count: SAMPLE_SIZE })}
          onPress={() => onChoose(unlisted)}
        />
      )}
      {groups.map(({ name, accounts }) => (
        <View key={name}>
          <SectionTitle className="py-2">{t(`insights.picker.${name}`)}</SectionTitle>
          {accounts.map((account) => (
            <AccountRow
              key={account.id}
              account={account}
              onPress={() => onChoose(account.handle)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
