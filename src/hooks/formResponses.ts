import { useNavigation } from '@react-navigation/native';
import type { FormResponse } from '@sorrel/domain';
import { useCallback } from 'react';
import { buildFormResponseQuery, buildFormSummaryQuery } from '../api/formResponses';
import { useCache } from './useCache';
import { useRemoteQuery } from './useRemoteQuery';

export function useFormSummary(responseId: string) {
  return useRemoteQuery(buildFormSummaryQuery(responseId));
}

export function useFormResponse(patientId: string, responseId: string) {
  return useRemoteQuery(buildFormResponseQuery(patientId, responseId));
}

/** Returns a function that opens `response` from a list, caching it first so that it also opens offline. */
export function useFormResponseOpener(): (response: FormResponse) => void {
  const cache = useCache();
  const navigation = useNavigation();
  return useCallback(
    (response) => {
      const { id, patientId, formTitle } = response;
      cache.setData(buildFormSummaryQuery(id), { id, patientId, formTitle });
      cache.setData(buildFormResponseQuery(patientId, id), response);
      navigation.navigate('FormResponse', { responseId: id });
    },
    [cache, navigation],
  );
}
