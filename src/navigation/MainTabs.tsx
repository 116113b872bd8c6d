import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { memo, useState, type ComponentProps, type ReactElement } from 'react';
import { DeferredTab } from './DeferredContent';
import { AREAS } from './routes';
import { TabBar, type Tab } from './TabBar';
import type { RootStackParamList, TabName, TabParamList } from './types';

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

function createTabLayout(
  initialTabName: TabName,
): ComponentProps<typeof Tabs.Navigator>['screenLayout'] {
  return ({ route, children }) => (
    <DeferredTab isInitialRoute={route.name === initialTabName}>{children}</DeferredTab>
  );
}

export const MainTabs = memo((): ReactElement => {
  const { params } = useRoute<RouteProp<RootStackParamList, 'Tabs'>>();
  const [renderTabLayout] = useState(() => createTabLayout(params?.screen ?? 'Home'));
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabLayout}
    >
      {TABS.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
});
