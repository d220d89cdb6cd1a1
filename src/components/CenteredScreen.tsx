import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from './Screen';
import { ScreenContent } from './ScreenContent';

/** A screen without a header. Its content is centered vertically, and scrolls when it does not fit. */
export function CenteredScreen({ children, footer }: PropsWithChildren<{ footer?: ReactNode }>) {
  return (
    <Screen>
      <ScreenContent footer={footer}>
        <View style={styles.content}>{children}</View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: 14 } });
