import { Appearance, BackHandler } from 'react-native';

// react-native-web omits the first of these phone APIs and logs an error for the second. A browser needs neither.
Appearance.setColorScheme = () => {};
BackHandler.addEventListener = () => ({ remove() {} });
