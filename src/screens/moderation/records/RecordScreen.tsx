import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import { CENTERED_COLUMN } from '../consoleLayout';

export function RecordScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  useScreenshotBlocking();
  return (
    <Screen header={<ScreenHeader title={title} />} contentStyle={CENTERED_COLUMN}>
      {children}
    </Screen>
  );
}
