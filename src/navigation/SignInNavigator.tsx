import { createStackNavigator } from '@react-navigation/stack';
import type { SignInRouteParams } from './routes/signInRoutes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<SignInRouteParams>();

export function SignInNavigator({ expiredEmail }: SignInRouteParams['SignIn']) {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="SignIn"
        initialParams={{ expiredEmail }}
        getComponent={() => require('../screens/SignInScreen').SignInScreen}
      />
      <Stack.Screen name="CodeEntry" getComponent={() => require('../screens/CodeEntryScreen').CodeEntryScreen} />
      <Stack.Screen
        name="ForgotPassword"
        getComponent={() => require('../screens/ForgotPasswordScreen').ForgotPasswordScreen}
      />
    </Stack.Navigator>
  );
}
