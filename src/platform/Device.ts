import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundTasks } from './BackgroundTasks';
import type { Clipboard } from './Clipboard';
import type { ClipPlayer } from './ClipPlayer';
import type { ClipRecorder } from './ClipRecorder';
import type { DeviceLock } from './DeviceLock';
import type { DevicePermissions } from './DevicePermissions';
import type { DeviceSettings } from './DeviceSettings';
import type { Dictation } from './Dictation';
import type { FilePicker } from './FilePicker';
import type { FileStorage } from './FileStorage';
import type { KeyStore } from './KeyStore';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Links } from './Links';
import type { NativeViews } from './NativeViews';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { Sharing } from './Sharing';

/** Every capability of the phone that the app uses. The entry point supplies the implementation. */
export interface Device {
  storage: KeyValueStorage;
  keyStore: KeyStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  settings: DeviceSettings;
  views: NativeViews;
  permissions: DevicePermissions;
  files: FileStorage;
  filePicker: FilePicker;
  recorder: ClipRecorder;
  player: ClipPlayer;
  dictation: Dictation;
  notifier: Notifier;
  backgroundTasks: BackgroundTasks;
  lock: DeviceLock;
  sharing: Sharing;
  clipboard: Clipboard;
  links: Links;
}
