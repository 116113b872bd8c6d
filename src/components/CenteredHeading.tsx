import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from './AppText';

interface CenteredHeadingProps extends Pick<AppTextProps, 'variant'> {
  title: string;
  message?: string;
  level: number;
}

/** Renders two sibling texts. The parent supplies the gap. */
export function CenteredHeading({
  title,
  message,
  level,
  variant,
}: CenteredHeadingProps): ReactElement {
  return (
    <>
      <AppText role="heading" aria-level={level} variant={variant} isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
      )}
    </>
  );
}
