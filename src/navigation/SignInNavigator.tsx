import { createStackNavigator } from '@react-navigation/stack';
import { useStackOptions } from './useStackOptions';

export type SignInRouteParams = {
  SignIn: { expiredEmail: string | null };
};

const Stack = createStackNavigator<SignInRouteParams>();

export function SignInNavigator({ expiredEmail }: SignInRouteParams['SignIn']) {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="SignIn"
        initialParams={{ expiredEmail }}
        getComponent={() => require('../screens/SignInScreen').SignInScreen}
      />
    </Stack.Navigator>
  );
}
