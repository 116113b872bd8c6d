import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles } from '@/theme';
import { AppText, type AppTextProps } from './AppText';

interface TwoToneTitleProps extends AppTextProps {
  /** A whole sentence with the highlighted word in `<em>` tags: "Enter your <em>code</em>". */
  children: string;
}

export function TwoToneTitle({ children, ...textProps }: TwoToneTitleProps): ReactElement {
  const styles = useStyles();
  // The display typeface has no Arabic glyphs, and its fallback would lose the title's weight.
  const hasDisplayFont = !useIsRtl();
  const [prefix, highlightedText, ...suffixes] = children.split(/<\/?em>/);
  return (
    <AppText role="heading" variant="title" {...textProps}>
      {prefix}
      <Text style={[styles.highlight, hasDisplayFont && styles.display]}>{highlightedText}</Text>
      {suffixes.join('')}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  highlight: { color: colors.primaryText },
  display: { fontFamily: fonts.display },
}));
