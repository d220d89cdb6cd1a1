export { FormResponseScreen } from './FormResponseScreen';
