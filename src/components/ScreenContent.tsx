import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { createThemedStyles, GUTTER } from '../theme';
import { FixedFooter } from './FixedFooter';
import { useBottomInset } from './useBottomInset';

const FOOTER_PADDING = 10;

interface ScreenContentProps extends PropsWithChildren {
  /** Actions fixed under the content. They rise with the keyboard. */
  footer?: ReactNode;
}

/** The scrolling body of a form or detail screen. It keeps the focused field above the keyboard and the footer. */
export function ScreenContent({ children, footer }: ScreenContentProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 56}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset + 16 }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottomInset - FOOTER_PADDING }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <FixedFooter
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </FixedFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: 14, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 16 },
  footer: { paddingHorizontal: GUTTER, paddingTop: FOOTER_PADDING, backgroundColor: colors.background },
  footerContent: { gap: 8 },
}));
