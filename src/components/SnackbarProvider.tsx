import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createRequiredContext } from '../dependencies/createRequiredContext';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { createThemedStyles, GUTTER, RADIUS, TAB_BAR } from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { useBottomMargin } from './useBottomInset';

const DISPLAY_DURATION_MS = 5_000;

interface Snackbar {
  showSnackbar(message: string): void;
  /** Shows the translation of a thrown error or a reason. */
  showError(error: unknown): void;
}

const [SnackbarContext, useSnackbar] = createRequiredContext<Snackbar>('SnackbarProvider');
export { useSnackbar };

export function SnackbarProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const translateError = useErrorTranslator();
  const bottom = useBottomMargin() + TAB_BAR.height + 12;
  // An object, so that repeating a message restarts the timer.
  const [content, setContent] = useState<{ message: string }>();
  const snackbar = useMemo<Snackbar>(
    () => ({
      showSnackbar: (message) => setContent({ message }),
      showError: (error) => setContent({ message: translateError(error) }),
    }),
    [translateError],
  );

  useAnnouncement(content?.message);
  useEffect(() => {
    if (!content) return;
    const timer = setTimeout(() => setContent(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <SnackbarContext value={snackbar}>
      {children}
      {content && (
        <KeyboardStickyView style={[styles.snackbar, { bottom }]}>
          <AppText variant="secondary" color="background">
            {content.message}
          </AppText>
        </KeyboardStickyView>
      )}
    </SnackbarContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
