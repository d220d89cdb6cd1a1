/**
 * Calls `subscribe`, synchronously if `isUrgent` and otherwise in a microtask. The returned function unsubscribes in a
 * microtask. Among the effects of one React commit, an urgent listener is therefore the first to reach the SDK.
 *
 * The order matters because the SDK sends the first listener change in a request of its own. Unless the connection
 * uses HTTP/2, every later change waits one round trip for that request's response.
 */
export function scheduleListener(subscribe: () => (() => void) | undefined, isUrgent: boolean): () => void {
  const subscription = isUrgent ? Promise.resolve(subscribe()) : Promise.resolve().then(subscribe);
  return () => void subscription.then((unsubscribe) => unsubscribe?.());
}
