import type { CallableName, CallableRequest, CallableResponse } from '@sorrel/domain';
import { httpsCallableFromURL } from 'firebase/functions';
import { refreshToken } from './account';
import type { Backend } from './backend';
import { REQUEST_TIMEOUT_MS, runRequest } from './runRequest';

/** Calls the callable `name`. Rejects with an `AppError` that carries the server's reason. */
export async function callFunction<Name extends CallableName>(
  backend: Backend,
  name: Name,
  request: CallableRequest<Name>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<CallableResponse<Name>> {
  // The SDK's timeout excludes its wait for a token, so on a stalled link it could send after the caller has timed out.
  await refreshToken(backend);
  const invokeCallable = httpsCallableFromURL<CallableRequest<Name>, CallableResponse<Name>>(
    backend.functions,
    `${backend.functionsUrl}/${name}`,
    { timeout: timeoutMs },
  );
  const response = await runRequest(() => invokeCallable(request), timeoutMs);
  return response.data;
}
