import { useNavigation } from '@react-navigation/native';
import { getPatientName } from '@sorrel/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenContent } from '../../components/ScreenContent';
import { useFormResponse } from '../../hooks/formResponses';
import { usePatient } from '../../hooks/patientFile';
import { useFormatters } from '../../i18n/useFormatters';
import { AnswerView } from './AnswerView';
import { parseAnswers } from './parseAnswers';
import { useStyles } from './styles';

export function ResponseDetails({ patientId, responseId }: { patientId: string; responseId: string }) {
  const { t } = useTranslation(['forms', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const responseQuery = useFormResponse(patientId, responseId);
  const patient = usePatient(patientId).data;
  if (!responseQuery.data) return <QueryFallback query={responseQuery} />;

  const { formTitle, submittedAt } = responseQuery.data;
  const answers = parseAnswers(responseQuery.data.answers);
  const patientName = patient ? getPatientName(patient) : '';
  return (
    <ScreenContent>
      <Card onPress={() => navigation.navigate('PatientFile', { patientId }, { pop: true })} style={styles.patientCard}>
        <Avatar name={patientName} size={48} />
        <View style={styles.flexibleContent}>
          <AppText variant="heading">{patientName || t('common:patient')}</AppText>
          <AppText variant="secondary">{t('openFile')}</AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {formTitle || t('untitled')}
        </AppText>
        <AppText variant="secondary">{t('submitted', { dateTime: formatDateTime(submittedAt) })}</AppText>
      </View>
      <Card style={styles.answersCard}>
        {answers.length === 0 && <AppText color="textSecondary">{t('noAnswers')}</AppText>}
        {answers.map((answer, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <AnswerView answer={answer} />
          </Fragment>
        ))}
      </Card>
    </ScreenContent>
  );
}
