import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { usePractice } from '../auth/PracticeContext';
import { HasTabBarContext } from '../components/useBottomInset';
import { FloatingTabBar } from './FloatingTabBar';
import { listAllowedRoutes } from './routes/RouteTable';
import { tabRoutes, type TabRouteParams } from './routes/tabRoutes';

const Tab = createBottomTabNavigator<TabRouteParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  const { membership } = usePractice();
  return (
    <HasTabBarContext value>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {listAllowedRoutes(tabRoutes, membership).map((name) => (
          <Tab.Screen key={name} name={name} getComponent={tabRoutes[name].getComponent} />
        ))}
      </Tab.Navigator>
    </HasTabBarContext>
  );
}
