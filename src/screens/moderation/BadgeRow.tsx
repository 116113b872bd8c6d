import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';

export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(() => ({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } }));
