import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { MarkedLexer, type Token, type Tokens } from 'react-native-marked';
import { useIsRtl } from '@/hooks/useIsRtl';
import { detectTextDirection, RIGHT_TO_LEFT_MARK } from '@/i18n/bidi';
import { createStyles } from '@/theme';
import { stripBidiControls } from '@/utils/formatUserText';
import { AppText } from './AppText';
import { openWebLink } from './openWebLink';

const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;

/**
 * Renders headings, paragraphs, lists, quotes, emphasis and http(s) links. An image becomes its
 * alternative text and is never fetched; HTML and any other syntax show as typed.
 */
export function MarkdownView({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  const tokens = useMemo(() => MarkedLexer(stripBidiControls(children)), [children]);
  return <View style={styles.blocks}>{renderBlocks(tokens)}</View>;
}

function renderBlocks(tokens: Token[] = []): ReactNode {
  return tokens.map((token, index) => <BlockToken key={index} token={token} />);
}

function renderInlines(tokens: Token[] = []): ReactNode {
  return tokens.map((token, index) => <InlineToken key={index} token={token} />);
}

function BlockToken({ token }: { token: Token }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'hr':
      return <View style={styles.rule} />;
    case 'heading':
      return (
        <AppText
          role="heading"
          variant={token.depth <= 2 ? 'heading' : 'subheading'}
          textDirection={detectTextDirection(token.raw)}
          style={styles.heading}
        >
          {renderInlines(token.tokens)}
        </AppText>
      );
    case 'blockquote':
      return <View style={[styles.blocks, styles.quote]}>{renderBlocks(token.tokens)}</View>;
    case 'list':
      return <ListToken list={token as Tokens.List} />;
    default:
      return (
        <AppText textDirection={detectTextDirection(token.raw)} style={styles.paragraph}>
          <InlineToken token={token} />
        </AppText>
      );
  }
}

function ListToken({ list }: { list: Tokens.List }): ReactElement {
  const styles = useStyles();
  const directionMark = useIsRtl() ? RIGHT_TO_LEFT_MARK : '';
  return (
    <View role="list" style={styles.list}>
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <AppText variant="bodyStrong" tone="primary" style={[styles.paragraph, styles.marker]}>
            {list.ordered ? `${directionMark}${Number(list.start) + index}.` : '•'}
          </AppText>
          <View style={styles.listContent}>{renderBlocks(item.tokens)}</View>
        </View>
      ))}
    </View>
  );
}

function InlineToken({ token }: { token: Token }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return token.tokens ? renderInlines(token.tokens) : token.raw.replace(/\n/g, ' ');
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type as 'strong' | 'em' | 'del']}>
          {renderInlines(token.tokens)}
        </Text>
      );
    case 'link':
      return WEB_URL_PATTERN.test(token.href) ? (
        <Text role="link" style={styles.link} onPress={() => openWebLink(token.href)}>
          {renderInlines(token.tokens)}
        </Text>
      ) : (
        renderInlines(token.tokens)
      );
    case 'br':
      return '\n';
    case 'code':
    case 'codespan':
      return <Text style={styles.code}>{token.text}</Text>;
    case 'escape':
    case 'image':
      return token.text;
    default:
      return token.raw;
  }
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  blocks: { gap: spacing.md },
  heading: { marginTop: spacing.md },
  paragraph: { fontSize: 16, lineHeight: 24 },
  quote: { paddingStart: spacing.md, borderStartWidth: 3, borderColor: colors.primaryText },
  rule: { height: 1, backgroundColor: colors.border },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  listContent: { flex: 1, gap: spacing.sm },
  marker: { minWidth: spacing.lg },
  strong: { fontFamily: typography.bodyStrong.fontFamily },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  code: { backgroundColor: colors.field },
  link: { color: colors.primaryText, textDecorationLine: 'underline' },
}));
