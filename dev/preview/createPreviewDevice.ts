import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '../../src/platform/Device';
import type { FileSource } from '../../src/platform/FilePicker';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { BrowserPdfView } from './BrowserPdfView';

function selectBrowserFile(source: FileSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: source === 'files' ? '.pdf,image/*' : 'image/*',
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Returns the fake device, connected to the browser's storage, language, network state and file dialog. */
export function createPreviewDevice(): Device {
  const device = createFakeDevice();
  device.settings.setLanguageTags([...navigator.languages]);
  device.settings.set24HourClock(!new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12);
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => device.network.setOnline(navigator.onLine));
  }
  setInterval(() => device.recorder.advanceBy(1), 1_000);

  return {
    ...device,
    storage: AsyncStorage,
    views: { ...device.views, PdfView: BrowserPdfView },
    filePicker: {
      async pick(source, name) {
        const file = await selectBrowserFile(source);
        if (file)
          device.filePicker.setNextFile({
            originalName: file.name,
            mimeType: file.type,
            bytes: new Uint8Array(await file.arrayBuffer()),
          });
        return device.filePicker.pick(source, name);
      },
    },
  };
}
