import { ConnectionBanner } from './ConnectionBanner';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** The header of a signed-in screen that is not a tab. */
export function ScreenHeader(props: TitleBarProps) {
  return (
    <>
      <TitleBar {...props} />
      <ConnectionBanner />
    </>
  );
}
