import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTextInputDefaults } from '@/hooks/useTextInputDefaults';
import { createStyles } from '@/theme';
import { AppText } from './AppText';

/** More than the input shows at its greatest height. */
const MAX_MEASURED_LENGTH = 400;

interface PillInputProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** A rounded input that fills its row and grows with its text. */
export function PillInput({ label, ...inputProps }: PillInputProps): ReactElement {
  const styles = useStyles();
  const inputDefaults = useTextInputDefaults();
  return (
    <View style={styles.field}>
      {/* An invisible copy of the text gives the input the same height on every platform. */}
      <AppText aria-hidden style={[styles.input, styles.sizer]}>
        {`${inputProps.value.slice(0, MAX_MEASURED_LENGTH)}\u200b`}
      </AppText>
      <TextInput
        {...inputDefaults}
        {...inputProps}
        multiline
        aria-label={label}
        placeholder={label}
        style={[styles.input, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  field: {
    flex: 1,
    maxHeight: 130,
    overflow: 'hidden',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.field,
  },
  input: {
    ...typography.body,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    color: colors.text,
    textAlignVertical: 'top',
  },
  sizer: { opacity: 0 },
}));
