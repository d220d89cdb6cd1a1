import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native modules are mocked, so each library's own JavaScript runs. Import this before `nativeDictation`.

const completeCall = (...parameters) => void Promise.resolve(false).then(parameters.at(-1));

export const voiceModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  isSpeechAvailable: jest.fn((callback) => callback(true)),
  startSpeech: jest.fn(completeCall),
  destroySpeech: jest.fn(completeCall),
};

/** `FLAG_KEEP_SCREEN_ON` and `idleTimerDisabled` are booleans, with no reference count. */
export const keepAwakeModule = {
  isActive: false,
  activate() {
    keepAwakeModule.isActive = true;
  },
  deactivate() {
    keepAwakeModule.isActive = false;
  },
};

NativeModules.Voice = voiceModule;
NativeModules.ReactNativeKCKeepAwake = keepAwakeModule;

export const emitPartialResult = (text) => DeviceEventEmitter.emit('onSpeechPartialResults', { value: [text] });
export const emitResult = (text) => DeviceEventEmitter.emit('onSpeechResults', { value: [text] });
export const emitSpeechEnd = () => DeviceEventEmitter.emit('onSpeechEnd');
export const emitError = (error) => DeviceEventEmitter.emit('onSpeechError', { error });
