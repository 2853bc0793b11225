import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useGo } from '@/hooks/useGo';
import { MOST_TERMS, problemsWith } from '@/lib/collections/rules';
import type { CollectionSettings } from '@/lib/collections/types';
import { useRunCollectionMutation, useSaveCollectionMutation } from '@/store/collections';
import { showFailure } from '@/store/overlays';
import { Body } from '../ui/Body';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { SwitchRow } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Choice } from './Choice';
import { MatchPreview } from './MatchPreview';
import { TermsField, type TermsFieldHandle } from './TermsField';

const TYPES = ['smart', 'manual'] as const;
const MODES = ['any', 'all'] as const;

export function CollectionForm({ id, initial }: { id?: string; initial: CollectionSettings }) {
  const { t } = useTranslation();
  const go = useGo();
  const [save, { isLoading }] = useSaveCollectionMutation();
  const [run] = useRunCollectionMutation();
  const [changes, setChanges] = useState<Partial<CollectionSettings>>({});
  const [tried, setTried] = useState(false);
  const nameField = useRef<TextInput>(null);
  const termsField = useRef<TermsFieldHandle>(null);
  const excludedField = useRef<TermsFieldHandle>(null);

  const settings = { ...initial, ...changes };
  const allowLeaving = useDiscardQuestion(JSON.stringify(settings) !== JSON.stringify(initial));
  const change = (more: Partial<CollectionSettings>) => setChanges((old) => ({ ...old, ...more }));
  const problems = problemsWith(settings);
  const errorOf = (field: keyof typeof problems) =>
    tried && problems[field] ? t(`failures.${problems[field]}`) : undefined;

  async function submit() {
    setTried(true);
    // Save stays in view when the name has scrolled out of it.
    if (problems.name) nameField.current?.focus();
    const terms = termsField.current ? termsField.current.finish() : settings.terms;
    const excludedTerms = excludedField.current
      ? excludedField.current.finish()
      : settings.excludedTerms;
    if (!terms || !excludedTerms) return;
    const whole = { ...settings, terms, excludedTerms };
    if (Object.keys(problemsWith(whole)).length > 0) return;

    const { data: savedId, error } = await save({ id, settings: whole });
    if (!savedId) return showFailure(error);
    void run(savedId);
    allowLeaving();
    if (id) go.back();
    else go.replace('Collection', { id: savedId });
  }

  return (
    <Screen
      title={t('collections.detail.title')}
      subtitle={t(id ? 'collections.editor.editSubtitle' : 'collections.editor.newSubtitle')}
      leading="close"
      actions={<Button compact label={t('common.save')} busy={isLoading} onPress={submit} />}
    >
      <Body className="max-w-2xl gap-5 px-3 py-4">
        <Field
          ref={nameField}
          label={t('collections.editor.name')}
          placeholder={t('collections.editor.namePlaceholder')}
          value={settings.name}
          error={errorOf('name')}
          onChangeText={(name) => change({ name })}
        />
        <Choice
          label={t('collections.editor.type')}
          hint={t(`collections.editor.typeHint.${settings.type}`)}
          options={TYPES.map((value) => ({ value, label: t(`collections.type.${value}`) }))}
          value={settings.type}
          onChange={(type) => change({ type })}
        />
        {settings.type === 'smart' && (
          <>
            <TermsField
              ref={termsField}
              label={t('collections.editor.addTerm')}
              hint={t('collections.editor.termsHint', { most: MOST_TERMS })}
              error={errorOf('terms')}
              most={MOST_TERMS}
              terms={settings.terms}
              onChange={(terms) => change({ terms })}
            />
            <Choice
              label={t('collections.editor.matchMode')}
              hint={t(`collections.editor.modeHint.${settings.matchMode}`)}
              options={MODES.map((value) => ({ value, label: t(`collections.editor.${value}`) }))}
              value={settings.matchMode}
              onChange={(matchMode) => change({ matchMode })}
            />
            <TermsField
              ref={excludedField}
              label={t('collections.editor.exclude')}
              error={errorOf('excludedTerms')}
              tint="danger"
              most={MOST_TERMS}
              terms={settings.excludedTerms}
              onChange={(excludedTerms) => change({ excludedTerms })}
            />
            <Card className="p-2">
              <SwitchRow
                icon="globe"
                label={t('collections.editor.searchNetwork')}
                hint={t(
                  `collections.editor.${settings.searchNetwork ? 'searchDisclosure' : 'timelineOnly'}`,
                )}
                value={settings.searchNetwork}
                onChange={(searchNetwork) => change({ searchNetwork })}
              />
            </Card>
            {settings.terms.length > 0 && <MatchPreview {...settings} />}
          </>
        )}
      </Body>
    </Screen>
  );
}
