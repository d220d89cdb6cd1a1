import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormSummary } from '../../hooks/formResponses';
import type { ScreenProps } from '../../navigation/routes';
import { ResponseDetails } from './ResponseDetails';

export function FormResponseScreen({ route }: ScreenProps<'FormResponse'>) {
  const { t } = useTranslation('forms');
  const { responseId } = route.params;
  const summary = useFormSummary(responseId);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {summary.data ? (
        <ResponseDetails patientId={summary.data.patientId} responseId={responseId} />
      ) : (
        <QueryFallback query={summary} />
      )}
    </Screen>
  );
}
