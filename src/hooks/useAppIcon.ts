import { create } from 'zustand';
import type { AppIconName } from '@/services/appIcon';
import { useServices } from '@/services/ServicesContext';

interface AppIconState {
  iconName: AppIconName;
  isIconNeutral: boolean;
  setIcon: (name: AppIconName) => Promise<void>;
}

/** The icon chosen since launch. The platform has no change event. */
const useChosenIcon = create<{ name: AppIconName | null }>(() => ({ name: null }));

export function useAppIcon(): AppIconState {
  const { appIcon } = useServices();
  const iconName = useChosenIcon(({ name }) => name) ?? appIcon.getCurrentIcon();

  async function setIcon(name: AppIconName): Promise<void> {
    await appIcon.setIcon(name);
    useChosenIcon.setState({ name });
  }

  return { iconName, isIconNeutral: iconName !== 'default', setIcon };
}
