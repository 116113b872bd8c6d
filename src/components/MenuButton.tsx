import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from './ActionMenu';
import { IconButton, type IconButtonProps } from './IconButton';

type MenuButtonProps = Pick<ComponentProps<typeof ActionMenu>, 'title' | 'actions'> &
  Pick<IconButtonProps, 'variant'>;

/** The "More options" button with its menu. The button is hidden while there is no action. */
export function MenuButton({ variant, ...menuProps }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {menuProps.actions.some(Boolean) && (
        <IconButton
          icon={Ellipsis}
          label={t('common.moreOptions')}
          variant={variant}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionMenu {...menuProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
