import { StyleSheet } from 'react-native';
import type { Theme } from './tokens';
import { useTheme } from './useTheme';

/** Returns a hook that yields the style sheet of the active theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
