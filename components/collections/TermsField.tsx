import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addTerms, LONGEST_TERM, type TermProblem } from '@/lib/words/terms';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import type { Tint } from '../ui/tones';

export interface TermsFieldHandle {
  /** Takes in what is still being typed. Gives all the terms, or null if some of it was refused. */
  finish(): string[] | null;
}

interface Props {
  label: string;
  terms: readonly string[];
  onChange: (terms: string[]) => void;
  most?: number;
  tint?: Tint;
  hint?: string;
  error?: string;
  /** A form calls `finish` as it saves, so that a last term typed without a comma is not lost. */
  ref?: Ref<TermsFieldHandle>;
}

const ONE_LINE = { minHeight: 48 };

/** A line end finishes what is before it, and so does a comma unless a quote is still open. */
const endsTerm = (text: string) =>
  text.includes('\n') || (/[,;，、،]$/.test(text) && text.split(/["“”]/).length % 2 === 1);

/** Turns typed or pasted words into chips. What it cannot take stays in the field, with the reason. */
export function TermsField({
  label,
  terms,
  onChange,
  most,
  tint = 'accent',
  hint,
  error,
  ref,
}: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<TermProblem>();

  function take(text: string) {
    const { terms: all, refused } = addTerms(terms, text, most);
    if (all.length > terms.length) onChange(all);
    setTyped(refused.map(({ term }) => term).join(', '));
    setProblem(refused[0]);
    return refused.length === 0 ? all : null;
  }
  const finish = () => take(typed);
  useImperativeHandle(ref, () => ({ finish }));

  return (
    <View className="gap-2">
      <Field
        label={label}
        value={typed}
        placeholder={t('collections.terms.placeholder')}
        hint={hint}
        error={
          problem
            ? t(`collections.terms.${problem.kind}`, {
                term: problem.term,
                most,
                longest: LONGEST_TERM,
              })
            : error
        }
        // A single-line field would turn a pasted list into one long phrase.
        multiline
        numberOfLines={1}
        style={ONE_LINE}
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="enter"
        onChangeText={(text) => {
          setTyped(text.trimStart());
          setProblem(undefined);
          if (text.length > typed.length && endsTerm(text)) take(text);
        }}
        onSubmitEditing={finish}
        trailing={
          typed.trim() !== '' && (
            <IconButton
              variant="soft"
              icon="add"
              label={t('collections.terms.add')}
              onPress={finish}
            />
          )
        }
      />
      {terms.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {terms.map((term) => (
            <Chip
              key={term}
              label={term}
              tint={tint}
              onRemove={() => onChange(terms.filter((other) => other !== term))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
