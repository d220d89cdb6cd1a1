export { GroupDetailsScreen } from './GroupDetailsScreen';
