import type { Photo } from '@carnation/contract';
import type { LucideIcon } from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { IconTile } from './IconTile';
import { RemotePhoto } from './RemotePhoto';

interface AvatarProps {
  photo: Photo | null | undefined;
  size?: number;
  isOnline?: boolean | null;
  fallbackIcon?: LucideIcon;
}

export const Avatar = memo(
  ({ photo, size = 48, isOnline, fallbackIcon = UserRound }: AvatarProps): ReactElement => {
    const circleStyle = { width: size, height: size, borderRadius: size / 2 };
    return (
      <View style={circleStyle}>
        {photo ? (
          <RemotePhoto photo={photo} size="thumbnail" style={circleStyle} />
        ) : (
          <IconTile icon={fallbackIcon} size={size} isRound />
        )}
        {isOnline && <OnlineDot />}
      </View>
    );
  },
);

function OnlineDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View role="img" aria-label={t('common.online')} style={styles.onlineDot} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  onlineDot: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    width: '30%',
    height: '30%',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.round,
    backgroundColor: colors.success,
  },
}));
