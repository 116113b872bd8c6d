import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { waitForModalDismissal } from './modalQueue';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Runs after the menu is dismissed, so it can present a sheet or a system picker. */
  onPress: () => unknown;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Falsy entries are skipped, which allows `isOwner && action`. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps): ReactElement {
  const { t } = useTranslation();

  async function runAction(action: MenuAction): Promise<void> {
    sheetProps.onClose();
    await waitForModalDismissal();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(
          action =>
            action && (
              <SettingsRow
                key={action.label}
                type={action.isDestructive ? 'destructive' : 'action'}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </View>
      {sheetProps.title === undefined && (
        <Button label={t('common.cancel')} variant="neutral" onPress={sheetProps.onClose} />
      )}
    </Sheet>
  );
}
