import type { Photo } from '@carnation/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { Avatar } from './Avatar';

interface AvatarStackProps {
  photos: readonly (Photo | null)[];
  size?: number;
  maxCount?: number;
}

export function AvatarStack({ photos, size = 28, maxCount = 3 }: AvatarStackProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {photos.slice(0, maxCount).map((photo, index) => (
        <View key={index} style={[styles.ring, index > 0 && { marginStart: -size / 3 }]}>
          <Avatar photo={photo} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: { padding: 2, borderRadius: radii.round, backgroundColor: colors.surface },
}));
