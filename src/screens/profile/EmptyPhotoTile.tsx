import Crown from 'lucide-react-native/icons/crown';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/AppPressable';
import { Icon } from '@/components/Icon';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { getTileOffset } from './gridLayout';

interface EmptyPhotoTileProps {
  index: number;
  size: number;
  /** A locked tile opens Premium instead of calling `onPress`. */
  isLocked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function EmptyPhotoTile({
  index,
  size,
  isLocked,
  isDisabled,
  onPress,
}: EmptyPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { x, y } = getTileOffset(index, size);
  const label = t('profile.photos.add', { position: index + 1 });
  return (
    <AppPressable
      aria-label={isLocked ? t('common.premiumLabel', { label }) : label}
      disabled={isDisabled}
      onPress={isLocked ? () => navigation.navigate('Premium') : onPress}
      style={[styles.tile, { start: x, top: y, width: size, height: size }]}
    >
      <Icon icon={isLocked ? Crown : Plus} size={24} tone={isLocked ? 'secondary' : 'primary'} />
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.field,
  },
}));
