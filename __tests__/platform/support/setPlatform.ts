import { Platform } from 'react-native';

export function setPlatform(operatingSystem: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
}
