import type { ServerContext } from '../core/context';

/** Returns the id of the Auth account for `email`, or null when there is none or it is disabled. */
export async function findEnabledUserId(context: ServerContext, email: string): Promise<string | null> {
  const { users } = await context.auth.getUsers([{ email }]);
  return users.find((user) => !user.disabled)?.uid ?? null;
}
