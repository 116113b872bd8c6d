import { getLanguageDirection } from '@carnation/contract';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import './rightToLeft.css';

/** Stands in for I18nManager, which does nothing in react-native-web. */
export function BrowserLayoutDirection({ children }: PropsWithChildren): ReactElement {
  const lang = useLanguage();
  const dir = getLanguageDirection(lang);
  // Modals are portals: they inherit the React context of the View, but the CSS of the document.
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);
  return (
    <View {...{ lang, dir }} style={styles.root}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
