import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppDependencies } from './src/dependencies/AppDependencies';
import { DependenciesContext } from './src/dependencies/DependenciesContext';
import { LocaleProvider } from './src/i18n/LocaleProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PreferencesProvider } from './src/preferences/PreferencesProvider';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import { ThemeProvider } from './src/theme';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider preload={false}>
            <PreferencesProvider>
              <ThemeProvider>
                <LocaleProvider>
                  <ErrorBoundary fallbackRender={(props) => <RecoveryScreen {...props} />}>
                    <RootNavigator />
                  </ErrorBoundary>
                </LocaleProvider>
              </ThemeProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
