import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { ConfirmationProvider } from '../components/ConfirmationProvider';
import { PortalHost } from '../components/Portal';
import { SnackbarProvider } from '../components/SnackbarProvider';
import { useTheme } from '../theme';

/** A navigation container with its own sheets and snackbar, so that none of them outlives its user or practice. */
export function NavigationShell({ children }: PropsWithChildren) {
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <SnackbarProvider>
        <PortalHost>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </PortalHost>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
