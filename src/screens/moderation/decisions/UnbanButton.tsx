import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton } from './DecisionButton';

interface UnbanButtonProps {
  onDecide: () => Promise<unknown>;
  onSettled: () => Promise<unknown>;
}

export function UnbanButton(callbacks: UnbanButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t('moderation.members.unban');
  return (
    <DecisionButton
      {...callbacks}
      label={label}
      successMessage={t('moderation.members.unbanned')}
      confirmation={{
        title: t('moderation.members.unbanTitle'),
        message: t('moderation.members.unbanMessage'),
        confirmLabel: label,
      }}
    />
  );
}
