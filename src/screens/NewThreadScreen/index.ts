export { NewThreadScreen } from './NewThreadScreen';
