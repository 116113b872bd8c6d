import type { MemberSummary } from '@carnation/contract';
import { useTranslation } from 'react-i18next';
import { useCreateBlock } from '@/api/relations';
import { confirmAction } from '@/components/confirmAction';
import { showNotice } from '@/components/notices';
import { isolateBidiText } from '@/utils/formatUserText';

type NamedMember = Pick<MemberSummary, 'id' | 'displayName'>;

/** Returns a function that asks, then blocks. It resolves to whether the member is now blocked. */
export function useBlockMember(): (member: NamedMember) => Promise<boolean> {
  const { t } = useTranslation();
  const block = useCreateBlock();

  return async ({ id, displayName }) => {
    const name = isolateBidiText(displayName);
    const isConfirmed = await confirmAction({
      title: t('members.block.title', { name }),
      message: t('members.block.message'),
      confirmLabel: t('members.block.action'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await block.mutateAsync({ memberId: id });
    } catch {
      // The mutation has shown its error notice.
      return false;
    }
    showNotice(t('members.block.done', { name }));
    return true;
  };
}
