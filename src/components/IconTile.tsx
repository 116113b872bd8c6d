import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, TINTS, useTheme, type Tint } from '@/theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tint?: Tint;
  isRound?: boolean;
}

export const IconTile = memo(
  ({ icon, size = 48, tint = 'primary', isRound = false }: IconTileProps): ReactElement => {
    const styles = useStyles();
    const { colors } = useTheme();
    const { background, tone } = TINTS[tint];
    const borderRadius = size / (isRound ? 2 : 4);
    return (
      <View
        style={[
          styles.tile,
          { width: size, height: size, borderRadius, backgroundColor: colors[background] },
        ]}
      >
        <Icon icon={icon} size={Math.round(size * 0.46)} tone={tone} />
      </View>
    );
  },
);

const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));
