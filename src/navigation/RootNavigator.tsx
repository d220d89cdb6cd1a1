import { SessionProvider } from '../auth/SessionProvider';
import { AppLockGate } from './AppLockGate';
import { NavigationShell } from './NavigationShell';
import { PracticeGate } from './PracticeGate';
import { PracticeNavigator } from './PracticeNavigator';
import { SignInNavigator } from './SignInNavigator';

function renderSignIn(expiredEmail: string | null) {
  return (
    <NavigationShell>
      <SignInNavigator expiredEmail={expiredEmail} />
    </NavigationShell>
  );
}

export function RootNavigator() {
  return (
    <SessionProvider renderSignedOut={renderSignIn}>
      <AppLockGate>
        <PracticeGate>
          <NavigationShell>
            <PracticeNavigator />
          </NavigationShell>
        </PracticeGate>
      </AppLockGate>
    </SessionProvider>
  );
}
