import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { UserText } from './UserText';

interface QuotedTextProps {
  label: string;
  text: string | null;
  isTinted?: boolean;
}

export function QuotedText({
  label,
  text,
  isTinted = false,
}: QuotedTextProps): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <Card variant={isTinted ? 'tinted' : 'filled'}>
      <AppText variant="labelStrong" tone={isTinted ? 'primary' : 'secondary'}>
        {label}
      </AppText>
      <UserText>{text}</UserText>
    </Card>
  );
}
