import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles } from '@/theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export interface ControlledFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

interface FormFieldProps extends FieldProps {
  /** Shown opposite the label, such as a counter or the current value. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormField({
  label,
  isLabelHidden = false,
  hint,
  error,
  accessory,
  style,
  children,
}: FormFieldProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {(!isLabelHidden || !!accessory) && (
        <View style={styles.labelRow}>
          {!isLabelHidden && (
            <AppText variant="labelStrong" style={styles.label}>
              {label}
            </AppText>
          )}
          {accessory}
        </View>
      )}
      {children}
      {!!error && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  label: { flex: 1 },
}));
