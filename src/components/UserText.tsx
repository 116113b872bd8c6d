import { memo, type ReactElement } from 'react';
import ParsedText from 'react-native-parsed-text';
import { detectTextDirection } from '@/i18n/bidi';
import { createStyles } from '@/theme';
import { stripBidiControls, WEB_LINK_PATTERN } from '@/utils/formatUserText';
import { AppText, type AppTextProps } from './AppText';
import { openWebLink } from './openWebLink';

interface UserTextProps extends AppTextProps {
  children: string;
  /** Makes http and https URLs pressable. Do not enable it inside another control. */
  hasLinks?: boolean;
}

/**
 * Text written by a member, as a paragraph of its own without direction overrides. Inside a
 * sentence, use `isolateBidiText`.
 */
export const UserText = memo(
  ({ children, hasLinks = false, style, ...textProps }: UserTextProps): ReactElement => {
    const styles = useStyles();
    const text = stripBidiControls(children);
    // Prose is aligned by its own script; names and titles stay beside the rest of their row.
    const isProse = hasLinks || (textProps.variant === undefined && textProps.numberOfLines !== 1);
    return (
      <AppText
        textDirection={isProse ? detectTextDirection(text) : undefined}
        style={[styles.text, style]}
        {...textProps}
      >
        {hasLinks ? <LinkedText text={text} /> : text}
      </AppText>
    );
  },
);

function LinkedText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <ParsedText
      parse={[
        { pattern: WEB_LINK_PATTERN, role: 'link', style: styles.link, onPress: openWebLink },
      ]}
    >
      {text}
    </ParsedText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  text: { flexShrink: 1 },
  link: { color: colors.primaryText, textDecorationLine: 'underline' },
}));
