import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FormScreenProps extends Pick<ComponentProps<typeof Screen>, 'padding' | 'children'> {
  title: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  headerActions?: ReactNode;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => unknown;
}

/** A scrolling form whose submit button stays above the keyboard. */
export function FormScreen({
  title,
  isModal = false,
  headerActions,
  submitLabel,
  isSubmitting,
  onSubmit,
  ...screenProps
}: FormScreenProps): ReactElement {
  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={title}
          variant={isModal ? 'modal' : 'regular'}
          actions={headerActions}
        />
      }
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />}
      {...screenProps}
    />
  );
}
