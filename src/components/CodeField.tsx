import { extractDigits, SIGN_IN_CODE_LENGTH } from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { useTextInputDefaults } from '@/hooks/useTextInputDefaults';
import { createStyles } from '@/theme';
import { AppText } from './AppText';
import { FormField } from './FormField';

interface CodeFieldProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** Returns the code after an edit. A whole code that is pasted replaces the digits typed so far. */
function parseCode(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const startsNewCode =
    addedDigits.length >= SIGN_IN_CODE_LENGTH ||
    (addedDigits !== '' && previousCode.length === SIGN_IN_CODE_LENGTH);
  return (startsNewCode ? addedDigits : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

/** Digit boxes under one transparent input, so that paste, autofill and screen readers work. */
export function CodeField({ label, value, onChange, error }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const isRtl = useIsRtl();
  const inputDefaults = useTextInputDefaults();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);
  return (
    <FormField label={label} isLabelHidden error={error}>
      <View>
        {/* Digits read from left to right in every language. */}
        <View aria-hidden style={[styles.boxes, isRtl && styles.reversed]}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                !!error && styles.invalidBox,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...inputDefaults}
          aria-label={label}
          value={value}
          onChangeText={text => onChange(parseCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          cursorColor="transparent"
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
    </FormField>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primaryText },
  invalidBox: { borderColor: colors.danger },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.011,
    color: 'transparent',
  },
}));
