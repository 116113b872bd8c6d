import type { Community, CommunityKind, ReportTarget } from '@carnation/contract';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCommunity } from '@/api/communities';
import type { MenuAction } from '@/components/ActionMenu';
import { confirmAction } from '@/components/confirmAction';
import { MenuButton } from '@/components/MenuButton';
import { showNotice } from '@/components/notices';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useScreenExit } from '@/navigation/useScreenExit';

interface CommunityMenuProps {
  kind: CommunityKind;
  community: Community;
  ownerActions?: MenuAction[];
}

export function CommunityMenu({
  kind,
  community: { id, isOwner },
  ownerActions = [],
}: CommunityMenuProps): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const deleteCommunity = useDeleteCommunity(kind);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  function finishDeletion(): void {
    showNotice(t(`${kind}s.deleted`));
    closeScreen();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`${kind}s.deleteTitle`),
      message: t(`${kind}s.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCommunity.mutate({ id }, { onSuccess: finishDeletion });
    }
  }

  const actions: MenuAction[] = isOwner
    ? [
        ...ownerActions,
        { label: t(`${kind}s.delete`), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ]
    : [
        {
          label: t(`${kind}s.report`),
          icon: Flag,
          onPress: () => setReportTarget({ targetType: kind, targetId: id }),
        },
      ];

  return (
    <>
      <MenuButton actions={actions} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
