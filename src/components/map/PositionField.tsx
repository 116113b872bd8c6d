import type { City, Coordinates } from '@carnation/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { Button } from '../Button';
import { FormField, type FieldProps } from '../FormField';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';
import { PositionMap } from './PositionMap';
import { PositionPicker } from './PositionPicker';

interface PositionFieldProps extends FieldProps {
  city: City;
  value: Coordinates | null;
  /** Receives a position within 50 km of `city`, rounded to 3 decimals. */
  onChange: (position: Coordinates) => void;
  /** Makes the position optional. */
  onClear?: () => void;
}

export function PositionField({
  city,
  value,
  onChange,
  onClear,
  ...fieldProps
}: PositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function confirmPosition(position: Coordinates): void {
    setIsPickerOpen(false);
    onChange(position);
  }

  return (
    <>
      {value ? (
        <FormField {...fieldProps}>
          <View>
            <PositionMap city={city} position={value} center={value} style={styles.preview} />
            <View style={styles.actions}>
              {onClear && (
                <Button
                  variant="onGradient"
                  size="small"
                  label={t('common.remove')}
                  onPress={onClear}
                />
              )}
              <Button size="small" label={t('map.position.move')} onPress={openPicker} />
            </View>
          </View>
        </FormField>
      ) : (
        <SelectField
          {...fieldProps}
          icon={MapPin}
          value={undefined}
          placeholder={t('map.position.choose')}
          onPress={openPicker}
        />
      )}
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={fieldProps.label}
        isScrollable={false}
      >
        <PositionPicker city={city} initialPosition={value} onConfirm={confirmPosition} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  preview: { height: 170, borderRadius: radii.tile },
  actions: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
}));
