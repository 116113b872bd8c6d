import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/SearchField';
import { createStyles } from '@/theme';

export function SearchHeader({
  children,
  ...fieldProps
}: ComponentProps<typeof SearchField> & { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().header}>
      <SearchField {...fieldProps} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
