import { getReferenceRangeStatus, type TestResult } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { FILE_TYPE_ICONS, getFileType } from '../../../components/files/fileTypes';
import { Icon } from '../../../components/Icon';
import { TestQueueStatus } from '../../../components/clinical/TestQueueStatus';
import { Touchable } from '../../../components/Touchable';
import { useQueuedTest } from '../../../hooks/testResults';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, RADIUS } from '../../../theme';

interface TestResultRowProps {
  testResult: TestResult;
  onPress(testResult: TestResult): void;
}

export const TestResultRow = memo(function TestResultRow({ testResult, onPress }: TestResultRowProps) {
  const { t } = useTranslation(['tests', 'files']);
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const queuedTest = useQueuedTest(testResult.id);

  const { values } = testResult;
  const name = testResult.name || t('title');
  const fileType = testResult.fileKey === null ? null : getFileType(testResult.fileContentType);
  const summaryParts = [
    formatDate(testResult.takenOn),
    values.length > 0 && t('valueCount', { count: values.length }),
    fileType && t(`files:types.${fileType}`),
  ].filter(Boolean);
  const outOfRangeCount = values.filter((value) => ['above', 'below'].includes(getReferenceRangeStatus(value))).length;
  const rangeLabel = outOfRangeCount > 0 ? t('outOfRangeCount', { valueCount: outOfRangeCount }) : null;

  return (
    <Card stripeTone={queuedTest && (queuedTest.refusal ? 'danger' : 'warning')}>
      <Touchable
        aria-label={[name, ...summaryParts, rangeLabel].filter(Boolean).join(', ')}
        onPress={() => onPress(testResult)}
        style={styles.row}
      >
        <View style={styles.iconCircle}>
          <Icon name={fileType ? FILE_TYPE_ICONS[fileType] : 'flask-outline'} color="primary" />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="secondary">{summaryParts.join(' · ')}</AppText>
          {rangeLabel !== null && <Badge label={rangeLabel} icon="alert-outline" tone="danger" />}
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      {queuedTest && (
        <View style={styles.queueStatus}>
          <TestQueueStatus item={queuedTest} />
        </View>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // The negative margin extends the touch target over the card's padding.
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, margin: -14, padding: 14 },
  iconCircle: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: colors.control },
  text: { flex: 1, gap: 3 },
  queueStatus: { marginLeft: 54, marginTop: -4 },
}));
