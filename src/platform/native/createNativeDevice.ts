import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { createLinks } from '../createLinks';
import type { Device } from '../Device';
import { nativeBackgroundTasks } from './nativeBackgroundTasks';
import { nativeClipboard } from './nativeClipboard';
import { nativeDictation } from './nativeDictation';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFiles } from './nativeFiles';
import { nativeKeyStore } from './nativeKeyStore';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeLock } from './nativeLock';
import { nativeNetwork } from './nativeNetwork';
import { nativeNotifier } from './nativeNotifier';
import { nativePermissions } from './nativePermissions';
import { nativePlayer } from './nativePlayer';
import { nativeRecorder } from './nativeRecorder';
import { nativeSettings } from './nativeSettings';
import { nativeSharing } from './nativeSharing';
import { nativeViews } from './nativeViews';

const DATABASE_NAME = 'sorrel';

/**
 * Metro's inline requires load a named import at its first use, so an adapter behind a getter loads, with its native
 * library, only when a screen reads it. Spreading the returned object would load all of them.
 */
export function createNativeDevice(): Device {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    keyStore: nativeKeyStore,
    network: nativeNetwork,
    lifecycle: nativeLifecycle,
    settings: nativeSettings,
    views: nativeViews,
    permissions: nativePermissions,
    notifier: nativeNotifier,
    backgroundTasks: nativeBackgroundTasks,
    lock: nativeLock,
    links: createLinks((url) => Linking.openURL(url)),
    get files() {
      return nativeFiles;
    },
    get filePicker() {
      return nativeFilePicker;
    },
    get recorder() {
      return nativeRecorder;
    },
    get player() {
      return nativePlayer;
    },
    get dictation() {
      return nativeDictation;
    },
    get sharing() {
      return nativeSharing;
    },
    get clipboard() {
      return nativeClipboard;
    },
  };
}
