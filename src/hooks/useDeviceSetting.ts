import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../dependencies/DependenciesContext';

/** Reads a setting that the user changes outside the app, on mount and on each return to the foreground. */
export function useDeviceSetting<Value>(name: string, readValue: () => Promise<Value>) {
  const { lifecycle } = useDependencies().device;
  const { data, refetch } = useQuery({ queryKey: [{ name }], queryFn: readValue, refetchOnWindowFocus: false });

  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'active') void refetch();
      }),
    [lifecycle, refetch],
  );

  return { data, refetch };
}
