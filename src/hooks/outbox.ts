import { useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../auth/SessionProvider';
import { isItemOfKind, type OutboxItem, type OutboxKind } from '../offline/outbox/OutboxItem';

/** Renders only when the selected value changes, so `selectValue` must return a primitive or an existing object. */
export function useOutboxSelector<Value>(selectValue: (items: OutboxItem[]) => Value): Value {
  const { items } = useSession().outbox.store;
  return useSyncExternalStore(items.subscribe, () => selectValue(items.get()));
}

/** Returns the user's unsent items of `kind` in every practice, oldest first. */
export function useOutboxItems<Kind extends OutboxKind>(kind: Kind): OutboxItem<Kind>[] {
  const allItems = useOutboxSelector((items) => items);
  return useMemo(() => allItems.filter((item) => isItemOfKind(item, kind)), [allItems, kind]);
}

/** Returns the upload progress of `itemId` from 0 to 1, or undefined while it is not uploading. */
export function useUploadProgress(itemId: string): number | undefined {
  const { progress } = useSession().outbox;
  return useSyncExternalStore(progress.subscribe, () => progress.get()[itemId]);
}
