import { createStackNavigator } from '@react-navigation/stack';
import { usePractice } from '../auth/PracticeContext';
import { useProfileLanguage } from '../hooks/useProfileLanguage';
import { NotificationRouter } from './NotificationRouter';
import { stackRoutes, type AppRouteParams } from './routes';
import { listAllowedRoutes } from './routes/RouteTable';
import { tabRoutes } from './routes/tabRoutes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AppRouteParams>();

export function PracticeNavigator() {
  const { membership } = usePractice();
  const screenOptions = useStackOptions();
  const hasTabs = listAllowedRoutes(tabRoutes, membership).length > 0;
  useProfileLanguage();

  return (
    <>
      <Stack.Navigator
        initialRouteName={hasTabs ? 'Tabs' : 'Settings'}
        key={String(hasTabs)}
        screenOptions={screenOptions}
      >
        {hasTabs && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {listAllowedRoutes(stackRoutes, membership).map((name) => (
          <Stack.Screen key={name} name={name} getComponent={stackRoutes[name].getComponent} getId={getRouteId} />
        ))}
      </Stack.Navigator>
      <NotificationRouter />
    </>
  );
}

/** Gives each record its own screen instance, so that one patient's form state never appears under another's name. */
function getRouteId({ params }: { params: object | undefined }): string {
  return JSON.stringify(params ?? {});
}
