import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationProvider } from '../components/ConfirmationProvider';
import { Logo } from '../components/Logo';
import { PortalHost } from '../components/Portal';
import { AppCoveredContext, useAppLock } from '../hooks/appLock';
import { LockScreen } from '../screens/LockScreen';
import { createThemedStyles } from '../theme';

/**
 * Covers `children` while the app is locked. They stay mounted, so recordings, drafts and navigation continue.
 * They are also covered in the background, because the first frame after it is drawn before the `active` event.
 */
export function AppLockGate({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { status, unlockApp } = useAppLock();
  const isCovered = status !== 'unlocked';

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        <AppCoveredContext value={isCovered}>{children}</AppCoveredContext>
      </View>
      {status === 'undecided' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Logo size={96} />
        </View>
      )}
      {status === 'locked' && (
        <View style={StyleSheet.absoluteFill}>
          <PortalHost>
            <ConfirmationProvider>
              <LockScreen onUnlock={unlockApp} />
            </ConfirmationProvider>
          </PortalHost>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
