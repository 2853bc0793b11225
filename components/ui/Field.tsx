import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useColors } from './theme/Theme';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare, themed text input, for a composer that draws its own frame. */
export function Input({ label, className = 'text-name', ...rest }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      {...rest}
      className={`min-w-0 font-medium text-ink web:text-ellipsis ${className}`}
    />
  );
}

interface FieldProps extends InputProps {
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  trailing?: ReactNode;
}

export function Field({
  hideLabel,
  icon,
  hint,
  error,
  trailing,
  className = '',
  ...input
}: FieldProps) {
  const [focused, setFocused] = useState(false);
  const calm = focused ? 'border-accent-ink' : 'border-rule';
  return (
    <View className={`gap-2 ${className}`}>
      {!hideLabel && (
        <Text aria-hidden variant="overline" tone="muted" className="max-w-full self-start px-3">
          {input.label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-card border bg-card ps-4 ${trailing ? 'pe-1' : 'pe-4'} ${error ? 'border-danger' : calm}`}
      >
        {icon && <Icon name={icon} size={18} />}
        <Input
          {...input}
          className={`flex-1 py-3 text-name ${input.multiline ? 'min-h-28' : 'min-h-12'}`}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="small"
          tone={error ? 'danger' : 'muted'}
          className="px-3"
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export function SearchField(
  props: InputProps & { value: string; onChangeText: (text: string) => void },
) {
  const { t } = useTranslation();
  return (
    <Field
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
