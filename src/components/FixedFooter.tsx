import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

/** A footer does not scroll, so at a larger scale its notice and the keyboard would cover the fields. */
const MAX_NOTICE_FONT_SCALE = 1.4;

const MaxNoticeFontScaleContext = createContext<number | undefined>(undefined);

/** A view fixed under scrolling content. It limits the text size of each `Notice` in it. */
export function FixedFooter(viewProps: ViewProps) {
  return (
    <MaxNoticeFontScaleContext value={MAX_NOTICE_FONT_SCALE}>
      <View {...viewProps} />
    </MaxNoticeFontScaleContext>
  );
}

/** Undefined outside a `FixedFooter`. */
export function useMaxNoticeFontScale(): number | undefined {
  return useContext(MaxNoticeFontScaleContext);
}
