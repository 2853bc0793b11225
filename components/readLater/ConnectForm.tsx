import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import type { Failure } from '@/lib/failure';
import { describeFailure } from '@/locales/failures';
import type { ConnectRequest, ReadLaterKind } from '@/protocol/readLater';
import { showToast } from '@/store/overlays';

type FieldName = Exclude<keyof ConnectRequest, 'kind'>;

const KINDS: ReadLaterKind[] = ['readeck', 'karakeep', 'linkding', 'other'];
const BLANK: ConnectRequest = {
  kind: 'readeck',
  address: '',
  token: '',
  scheme: 'Bearer',
  field: 'url',
};

/** The field that each of the backend's refusals is about. */
const BLAMED: Partial<Record<Failure['kind'], FieldName>> = {
  serviceTokenRefused: 'token',
  serviceNotFound: 'address',
  serviceRedirected: 'address',
  servicePrivate: 'address',
  serviceUnreachable: 'address',
};

export function ConnectForm({
  onConnect,
}: {
  onConnect: (form: ConnectRequest) => Promise<unknown>;
}) {
  const { t } = useTranslation();
  const [form, setForm] = useState(BLANK);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  useDiscardQuestion(form.address !== '' || form.token !== '');
  const isOther = form.kind === 'other';
  const invalid = failure?.kind === 'serviceFormInvalid' ? failure.fields : null;
  const blamed = failure && BLAMED[failure.kind];

  function change(values: Partial<ConnectRequest>) {
    setForm((before) => ({ ...before, ...values }));
    setFailure(null);
  }

  async function submit() {
    if (busy) return;
    setBusy(true);
    // A field that is not shown must not be the reason for a refusal.
    await onConnect(isOther ? form : { ...form, scheme: '', field: '' }).then(() => {
      change(BLANK);
      showToast({ text: t('readLater.form.done'), icon: 'checkmark-circle' });
    }, setFailure);
    setBusy(false);
  }

  function errorOf(name: FieldName) {
    if (invalid?.includes(name)) return t(`readLater.invalid.${name}`);
    return blamed === name ? describeFailure(failure) : null;
  }

  const field = (name: FieldName) => ({
    label: t(`readLater.form.${name}`),
    value: form[name],
    error: errorOf(name),
    onChangeText: (text: string) => change({ [name]: text }),
    onSubmitEditing: () => void submit(),
    autoCapitalize: 'none' as const,
    autoComplete: 'off' as const,
    autoCorrect: false,
  });

  return (
    <Section title={t('readLater.form.title')} note={t('readLater.form.note')}>
      <View className="gap-5 p-2.5">
        <View
          role="radiogroup"
          aria-label={t('readLater.form.kind')}
          className="flex-row flex-wrap gap-1.5"
        >
          {KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`readLater.kinds.${kind}.name`)}
              selected={kind === form.kind}
              onPress={() => change({ kind })}
              className="grow"
            />
          ))}
        </View>
        <Field
          {...field('address')}
          label={t(isOther ? 'readLater.form.endpoint' : 'readLater.form.address')}
          icon="globe-outline"
          inputMode="url"
          placeholder={t(`readLater.kinds.${form.kind}.example`)}
        />
        <Field
          {...field('token')}
          icon="key-outline"
          secureTextEntry
          hint={t(`readLater.kinds.${form.kind}.tokenHint`)}
        />
        {isOther && <Field {...field('scheme')} hint={t('readLater.form.schemeHint')} />}
        {isOther && <Field {...field('field')} hint={t('readLater.form.fieldHint')} />}
        {failure && !invalid && !blamed && (
          <Banner icon="alert-circle" tint="danger" text={describeFailure(failure)} />
        )}
        <Button label={t('readLater.form.submit')} busy={busy} onPress={() => void submit()} />
      </View>
    </Section>
  );
}
