import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '@/components/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function useFindMembersAction(): ButtonAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('members.followLists.findMembers'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Members' }),
  };
}
