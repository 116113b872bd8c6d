import { IDENTITIES } from '@carnation/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { createStyles } from '@/theme';
import type { OnboardingValues } from './onboardingSchema';

export function IdentityStep(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController<OnboardingValues, 'identity'>({ name: 'identity' });
  const label = t('profile.fields.identity');
  return (
    <FormField label={label} isLabelHidden error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {IDENTITIES.map(identity => {
          const isSelected = identity === field.value;
          return (
            <Card
              key={identity}
              role="radio"
              aria-checked={isSelected}
              variant={isSelected ? 'selected' : 'outlined'}
              onPress={() => field.onChange(identity)}
              style={styles.option}
            >
              <AppText variant="subheading" tone={isSelected ? 'primary' : 'default'}>
                {t(`members.identities.${identity}`)}
              </AppText>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                tone={isSelected ? 'primary' : 'secondary'}
              />
            </Card>
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createStyles(({ radii }) => ({
  options: { gap: 10 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.tile,
  },
}));
