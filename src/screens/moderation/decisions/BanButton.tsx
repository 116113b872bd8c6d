import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton } from './DecisionButton';

interface BanButtonProps {
  /** Explains the consequences. */
  message: string;
  onDecide: (reason: string) => Promise<unknown>;
  onSettled: () => Promise<unknown>;
}

export function BanButton({ message, ...callbacks }: BanButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DecisionButton
      {...callbacks}
      label={t('moderation.members.ban')}
      variant="destructive"
      successMessage={t('moderation.members.bannedNotice')}
      reasonPrompt={{ title: t('moderation.members.banMember'), message, presetGroup: 'ban' }}
    />
  );
}
