import type { MemberProfile, ReportTarget } from '@carnation/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '@/components/IconButton';
import { MenuButton } from '@/components/MenuButton';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockMember } from '@/hooks/useBlockMember';
import { useScreenExit } from '@/navigation/useScreenExit';

interface ProfileMenuProps extends Pick<IconButtonProps, 'variant'> {
  member: MemberProfile;
  /** The photo on the cover. */
  photoId: string | undefined;
}

export function ProfileMenu({ member, photoId, variant }: ProfileMenuProps): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const blockMember = useBlockMember();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  async function blockAndLeaveProfile(): Promise<void> {
    if (await blockMember(member)) {
      closeScreen();
    }
  }

  return (
    <>
      <MenuButton
        variant={variant}
        actions={[
          {
            label: t('members.profile.report'),
            icon: Flag,
            onPress: () => setReportTarget({ targetType: 'user', targetId: member.id }),
          },
          photoId !== undefined && {
            label: t('members.profile.reportPhoto'),
            icon: ImageOff,
            onPress: () => setReportTarget({ targetType: 'photo', targetId: photoId }),
          },
          {
            label: t('members.block.action'),
            icon: Ban,
            isDestructive: true,
            onPress: blockAndLeaveProfile,
          },
        ]}
      />
      <ReportSheet
        target={reportTarget}
        onClose={() => setReportTarget(null)}
        onBlocked={closeScreen}
      />
    </>
  );
}
