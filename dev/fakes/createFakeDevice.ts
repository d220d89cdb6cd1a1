import type { Device } from '../../src/platform/Device';
import { createFakeBackgroundTasks, type FakeBackgroundTasks } from './createFakeBackgroundTasks';
import { createFakeClipboard, type FakeClipboard } from './createFakeClipboard';
import { createFakeDictation, type FakeDictation } from './createFakeDictation';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks, type FakeLinks } from './createFakeLinks';
import { createFakeLock, type FakeLock } from './createFakeLock';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { createFakePermissions, type FakePermissions } from './createFakePermissions';
import { createFakePlayer, type FakePlayer } from './createFakePlayer';
import { createFakeRecorder, type FakeRecorder } from './createFakeRecorder';
import { createFakeSettings, type FakeSettings } from './createFakeSettings';
import { createFakeSharing, type FakeSharing } from './createFakeSharing';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { fakeViews } from './fakeViews';

const ENCRYPTION_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);

export interface FakeDevice extends Device {
  storage: FakeStorage;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  settings: FakeSettings;
  permissions: FakePermissions;
  files: FakeFiles;
  filePicker: FakeFilePicker;
  recorder: FakeRecorder;
  player: FakePlayer;
  dictation: FakeDictation;
  notifier: FakeNotifier;
  backgroundTasks: FakeBackgroundTasks;
  lock: FakeLock;
  sharing: FakeSharing;
  clipboard: FakeClipboard;
  links: FakeLinks;
}

/** Returns an in-memory device. Passing the same device to a second `App` simulates a restart. */
export function createFakeDevice(): FakeDevice {
  const files = createFakeFiles();

  return {
    storage: createFakeStorage(),
    keyStore: { getEncryptionKey: async () => ENCRYPTION_KEY },
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    settings: createFakeSettings(),
    views: fakeViews,
    permissions: createFakePermissions(),
    files,
    filePicker: createFakeFilePicker(files),
    recorder: createFakeRecorder(files),
    player: createFakePlayer(files),
    dictation: createFakeDictation(),
    notifier: createFakeNotifier(),
    backgroundTasks: createFakeBackgroundTasks(),
    lock: createFakeLock(),
    sharing: createFakeSharing(files),
    clipboard: createFakeClipboard(),
    links: createFakeLinks(),
  };
}
