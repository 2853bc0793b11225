import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoAccess } from '@/components/messages/NoAccess';
import { Recipients } from '@/components/messages/Recipients';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { describeFailure } from '@/locales/failures';
import { useStartConversationMutation } from '@/store/messages';

function HandleForm({ handle }: { handle?: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const [typed, setTyped] = useState(handle ?? '');
  const [start, { data: id, error, isLoading, reset }] = useStartConversationMutation();

  useEffect(() => {
    if (handle) void start(handle);
  }, [handle, start]);

  useEffect(() => {
    if (id) go.replace('Conversation', { id });
  }, [id, go]);

  return (
    <Body className="max-w-lg gap-5 p-5">
      <Field
        autoFocus={!handle}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        icon="person-outline"
        label={t('messages.new.handle')}
        placeholder={t('messages.new.placeholder')}
        hint={t('messages.new.hint')}
        error={error && describeFailure(error)}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          reset();
        }}
        onSubmitEditing={() => void start(typed)}
      />
      <Button
        label={t('messages.new.start')}
        busy={isLoading}
        disabled={!typed.trim()}
        onPress={() => void start(typed)}
      />
      <Recipients typed={typed} onChoose={(account) => void start(account)} />
    </Body>
  );
}

export default function NewConversationScreen({ handle }: { handle?: string }) {
  const { t } = useTranslation();
  const { session } = useAccount();
  return (
    <Screen title={t('messages.new.title')}>
      {session.scopes().includes('dm.write') ? <HandleForm handle={handle} /> : <NoAccess />}
    </Screen>
  );
}
