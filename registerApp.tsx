import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import type { AppDependencies } from './src/dependencies/AppDependencies';

export function registerApp(dependencies: AppDependencies): void {
  AppRegistry.registerComponent(appName, () => () => <App dependencies={dependencies} />);
}
