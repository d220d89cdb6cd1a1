import { assertSignedIn } from '../../../api/account';
import type { OutboxTransport } from '../Outbox';
import type { HandlerContext, OutboxHandler } from '../OutboxHandler';
import type { OutboxItem, OutboxKind } from '../OutboxItem';
import { clipHandler, type ClipPayload } from './clipHandler';
import { draftHandler, type DraftPayload } from './draftHandler';
import { messageHandler, type MessagePayload } from './messageHandler';
import { testResultHandler, type TestResultPayload } from './testResultHandler';

export interface OutboxPayloads {
  clip: ClipPayload;
  draft: DraftPayload;
  message: MessagePayload;
  testResult: TestResultPayload;
}

const HANDLERS: { [Kind in OutboxKind]: OutboxHandler<OutboxPayloads[Kind]> } = {
  clip: clipHandler,
  draft: draftHandler,
  message: messageHandler,
  testResult: testResultHandler,
};

function getHandler<Kind extends OutboxKind>(item: OutboxItem<Kind>): OutboxHandler<OutboxPayloads[Kind]> {
  return HANDLERS[item.kind];
}

export function createOutboxTransport(context: HandlerContext): OutboxTransport {
  return {
    async send(item, attempt) {
      // A restored session opens before Auth reports whose token it holds.
      await assertSignedIn(context.backend, context.userId);
      if (attempt.signal.aborted) throw new Error(`Sending item "${item.id}" was aborted before its first request`);
      await getHandler(item).send(item.payload, context, attempt);
    },
    cleanUp: async (item) => getHandler(item).cleanUp?.(item.payload, context),
  };
}
