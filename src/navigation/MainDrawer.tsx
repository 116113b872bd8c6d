import { useFocusEffect, useLocale } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createStyles } from '@/theme';
import { OpenDrawerContext } from './drawerContext';
import { DrawerMenu } from './DrawerMenu';
import { MainTabs } from './MainTabs';

const MAX_DRAWER_WIDTH = 320;
const DRAWER_WIDTH_RATIO = 0.8;

export function MainDrawer(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { direction } = useLocale();
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width * DRAWER_WIDTH_RATIO);
  const [isOpen, setIsOpen] = useState(false);
  // The closed menu is not part of the first frame.
  const isMenuMounted = useDeferredValue(true, false);
  const openDrawer = useCallback(() => setIsOpen(true), []);
  const closeDrawer = useCallback(() => setIsOpen(false), []);

  useFocusEffect(useCallback(() => closeDrawer, [closeDrawer]));

  useHardwareBack(isOpen ? closeDrawer : null);

  return (
    <Drawer
      open={isOpen}
      onOpen={openDrawer}
      onClose={closeDrawer}
      direction={direction}
      drawerType="front"
      // An opening swipe would compete with the map and with the system's back gesture.
      swipeEnabled={isOpen}
      drawerStyle={[styles.drawer, { width }]}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel={t('navigation.closeMenu')}
      renderDrawerContent={() =>
        isMenuMounted && <DrawerMenu isOpen={isOpen} onClose={closeDrawer} />
      }
    >
      <OpenDrawerContext value={openDrawer}>
        <MainTabs />
      </OpenDrawerContext>
    </Drawer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  drawer: { backgroundColor: colors.surface },
  overlay: { backgroundColor: colors.scrim },
}));
