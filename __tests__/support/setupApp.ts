import 'react-native-gesture-handler/jestSetup';

// Each mock is the one that its library publishes for Jest.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset's `performance.now` is a mock function, which retains each of React's calls.
globalThis.performance.now = Date.now;

// @react-navigation/stack reads this deprecated export. React Native warns on the first read only.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void require('react-native').InteractionManager;
warnSpy.mockRestore();
