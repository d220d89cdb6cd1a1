import type { NotificationData } from '../platform/Notifier';
import type { PushPredicate } from '../platform/PushGateway';

/** Holds the predicates passed to `PushGateway.suppressPushes`. */
export class PushFilter {
  private readonly predicates = new Set<PushPredicate>();

  /** Returns a function that removes `predicate`. */
  addPredicate(predicate: PushPredicate): () => void {
    this.predicates.add(predicate);
    return () => void this.predicates.delete(predicate);
  }

  async isSuppressed(payload: NotificationData): Promise<boolean> {
    const results = await Promise.all([...this.predicates].map((predicate) => predicate(payload).catch(() => false)));
    return results.includes(true);
  }
}
