import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, type ReactElement } from 'react';
import { AREAS } from './routes';
import { TabBar, type Tab } from './TabBar';
import type { TabName, TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: [TabName, LucideIcon][] = [
  ['Home', House],
  ['Map', MapIcon],
  ['Members', Users],
  ['Chats', MessageCircle],
  ['Profile', User],
];

const TABS: Tab[] = TAB_ICONS.flatMap(([name, icon]) =>
  AREAS.flatMap(area => area.tabs?.[name] ?? []).map(tab => ({ ...tab, name, icon })),
);

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar tabs={TABS} {...props} />;

/** Mounts a tab after the tab bar has been painted, so that the first tap on it answers at once. */
function DeferredMount({ children }: { children: ReactElement }): ReactElement | null {
  return useDeferredValue(true, false) ? children : null;
}

const renderDeferredLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <DeferredMount>{children}</DeferredMount>
);

export function MainTabs(): ReactElement | null {
  return TABS.length === 0 ? null : (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, getComponent }, index) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          layout={index === 0 ? undefined : renderDeferredLayout}
        />
      ))}
    </Tabs.Navigator>
  );
}
