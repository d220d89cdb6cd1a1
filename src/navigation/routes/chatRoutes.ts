import { requirePermission, type RouteTable } from './RouteTable';

export type ChatRouteParams = {
  Conversation: { conversationId: string };
};

export const chatRoutes: RouteTable<ChatRouteParams> = {
  Conversation: {
    isAllowed: requirePermission('chat'),
    getComponent: () => require('../../screens/ConversationScreen').ConversationScreen,
  },
};
