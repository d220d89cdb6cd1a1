import type { AppDependencies } from './AppDependencies';
import { createRequiredContext } from './createRequiredContext';

export const [DependenciesContext, useDependencies] = createRequiredContext<AppDependencies>('App');
