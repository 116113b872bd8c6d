import type { Challenge } from '@carnation/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { UserText } from '@/components/UserText';
import { createStyles } from '@/theme';

interface QuestionCardProps {
  challenge: Pick<Challenge, 'prompt' | 'choices' | 'points'>;
  selectedChoice: string;
  /** Without it, the choices cannot be changed. */
  onSelectChoice?: (choice: string) => void;
  children?: ReactNode;
}

export function QuestionCard({
  challenge,
  selectedChoice,
  onSelectChoice,
  children,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <AppText variant="overline" tone="primary">
        {t('challenge.pointCount', { count: challenge.points })}
      </AppText>
      <UserText variant="heading">{challenge.prompt}</UserText>
      {!!challenge.choices?.length && (
        <View role="radiogroup" aria-label={t('challenge.answer')} style={styles.choices}>
          {challenge.choices.map((choice, index) => (
            <Card
              key={index}
              accessible
              role="radio"
              aria-checked={choice === selectedChoice}
              aria-disabled={!onSelectChoice}
              variant={choice === selectedChoice ? 'selected' : 'filled'}
              style={styles.choice}
              onPress={onSelectChoice && (() => onSelectChoice(choice))}
            >
              <UserText variant="bodyStrong" isCentered>
                {choice}
              </UserText>
            </Card>
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1, flexBasis: '45%', justifyContent: 'center' },
}));
