import { requirePermission, type RouteTable } from './RouteTable';

export type ChatRouteParams = {
  Conversation: { conversationId: string };
  GroupDetails: { conversationId: string };
  NewConversation: undefined;
  NewGroup: undefined;
};

const isAllowed = requirePermission('chat');

export const chatRoutes: RouteTable<ChatRouteParams> = {
  Conversation: { isAllowed, getComponent: () => require('../../screens/ConversationScreen').ConversationScreen },
  GroupDetails: { isAllowed, getComponent: () => require('../../screens/GroupDetailsScreen').GroupDetailsScreen },
  NewConversation: {
    isAllowed,
    getComponent: () => require('../../screens/NewConversationScreen').NewConversationScreen,
  },
  NewGroup: { isAllowed, getComponent: () => require('../../screens/NewGroupScreen').NewGroupScreen },
};
