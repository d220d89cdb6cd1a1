import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

/** Android never reports `inactive`. Its `blur` event is no substitute, because the app's own modals also emit it. */
export const nativeLifecycle: AppLifecycle = {
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') onChange(state);
    });
    return () => subscription.remove();
  },
};
