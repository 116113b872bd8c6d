import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStyles } from '@/theme';
import { DecisionBar } from '../decisions/DecisionBar';

interface DetailPaneProps {
  actions: ReactNode;
  children: ReactNode;
}

export function DetailPane({ actions, children }: DetailPaneProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        {children}
      </ScrollView>
      <DecisionBar>{actions}</DecisionBar>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.lg },
}));
