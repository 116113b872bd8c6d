import { countCharacters } from '@carnation/contract';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useTextInputDefaults } from '@/hooks/useTextInputDefaults';
import { createStyles } from '@/theme';
import { AppText } from './AppText';
import { FormField, type FieldProps } from './FormField';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shows a counter of perceived characters. Longer text is flagged, never truncated. */
  characterLimit?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputDefaults = useTextInputDefaults();
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
  );
  return (
    <FormField
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      accessory={counter}
      style={style}
    >
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        {...inputDefaults}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      />
    </FormField>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const characterCount = countCharacters(text.trim());
  return (
    <AppText variant="caption" tone={characterCount > limit ? 'danger' : 'secondary'}>
      {`${characterCount}/${limit}`}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, fonts, radii, sizes, spacing }) => ({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primaryText,
    outlineColor: colors.tint,
    outlineStyle: 'solid',
    outlineWidth: 3,
  },
  invalid: { borderColor: colors.danger },
}));
