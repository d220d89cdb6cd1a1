import { getPatientName, type Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../auth/PracticeContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FilePreview } from '../../components/files/FilePreview';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useBottomInset } from '../../components/useBottomInset';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { usePatient } from '../../hooks/patientFile';
import { useReport, useReportSender, type Report } from '../../hooks/reports';
import type { ScreenProps } from '../../navigation/routes';
import { useStyles } from './styles';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { patientId, planId } = route.params;
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { views, sharing } = useDependencies().device;
  const { showError } = useSnackbar();
  const canChat = usePermission('chat');
  const patient = usePatient(patientId).data;
  const query = useReport(patientId, planId);
  const sender = useReportSender();
  const report = query.data;

  function sendInChat(request: { report: Report; patient: Patient }) {
    const onSuccess = (conversationId: string) => navigation.replace('Conversation', { conversationId });
    // `sender.error` shows a failure.
    return sender.mutateAsync(request, { onSuccess }).catch(() => {});
  }

  function shareReport({ localName, fileName }: Report) {
    return sharing.sharePdf(localName, fileName.replace(/\.pdf$/, '')).catch(showError);
  }

  const fallback =
    query.error?.reason === 'offline' ? (
      <EmptyState icon="cloud-off-outline" title={t('offline.title')} message={t('offline.message')} />
    ) : (
      <QueryFallback query={query} />
    );

  return (
    <Screen>
      <ScreenHeader
        title={t(planId ? 'planTitle' : 'progressTitle')}
        subtitle={patient ? getPatientName(patient) : undefined}
      />
      {report ? (
        <View style={[styles.content, { paddingBottom }]}>
          <View style={styles.preview}>
            <FilePreview ContentView={views.PdfView} uri={report.uri} label={t('preview')} />
          </View>
          <AppText variant="caption" numberOfLines={2} style={styles.fileName}>
            {report.fileName}
          </AppText>
          <ErrorNotice error={sender.error} />
          <ButtonRow>
            <Button
              variant={canChat ? 'secondary' : 'primary'}
              icon="share-variant-outline"
              label={t('share')}
              onPress={() => shareReport(report)}
            />
            {canChat && patient && (
              <Button icon="send" label={t('sendInChat')} onPress={() => sendInChat({ report, patient })} />
            )}
          </ButtonRow>
        </View>
      ) : (
        fallback
      )}
    </Screen>
  );
}
