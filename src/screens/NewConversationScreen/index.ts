export { NewConversationScreen } from './NewConversationScreen';
