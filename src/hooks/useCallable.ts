import type { AppError, CallableName, CallableRequest, CallableResponse } from '@sorrel/domain';
import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { callFunction } from '../api/callFunction';
import { useDependencies } from '../dependencies/DependenciesContext';

type CallableOptions<Name extends CallableName> = Pick<
  UseMutationOptions<CallableResponse<Name>, AppError, CallableRequest<Name>>,
  'onSuccess' | 'onError'
>;

/** Returns a mutation that calls `name`. Offline it fails at once with `offline`, and is never sent later. */
export function useCallable<Name extends CallableName>(name: Name, options?: CallableOptions<Name>) {
  const { backend } = useDependencies();
  return useMutation<CallableResponse<Name>, AppError, CallableRequest<Name>>({
    ...options,
    mutationFn: (request) => callFunction(backend, name, request),
  });
}
