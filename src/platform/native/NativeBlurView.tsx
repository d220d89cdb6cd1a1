import { BlurView } from '@sbaiahmed1/react-native-blur';

import type { BlurViewProps } from '../NativeViews';

/** iOS draws these instead of a blur under Reduce Transparency. The library's default is white in both schemes. */
const FALLBACK_COLORS = { dark: '#000000', light: '#FFFFFF' };

export function NativeBlurView({ colorScheme, style }: BlurViewProps) {
  return (
    <BlurView
      blurType={colorScheme}
      blurAmount={20}
      reducedTransparencyFallbackColor={FALLBACK_COLORS[colorScheme]}
      style={style}
    />
  );
}
