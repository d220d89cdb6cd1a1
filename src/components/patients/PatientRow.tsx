import { getPatientName, type Patient } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface PatientRowProps {
  patient: Patient;
  /** The result of `useDemographicsFormatter` for `patient`. */
  demographics: string;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress(patient: Patient): void;
}

export const PatientRow = memo(function PatientRow({ patient, demographics, isSelected, onPress }: PatientRowProps) {
  const { t } = useTranslation(['patients', 'common']);
  const styles = useStyles();
  const name = getPatientName(patient) || t('common:patient');
  const isCheckbox = isSelected !== undefined;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={name}
      accessibilityHint={[demographics, patient.phone, patient.archived && t('archived')].filter(Boolean).join(', ')}
      onPress={() => onPress(patient)}
      style={styles.row}
    >
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <View style={styles.details}>
          {demographics !== '' && <AppText variant="caption">{demographics}</AppText>}
          {patient.phone !== null && <AppText variant="caption">{patient.phone}</AppText>}
        </View>
        {patient.archived && <Badge label={t('archived')} icon="archive-outline" tone="textSecondary" />}
      </View>
      {isSelected ? (
        <Icon name="check-circle" size={24} color="primary" />
      ) : (
        <Icon name={isCheckbox ? 'circle-outline' : 'chevron-right'} size={24} color="textSecondary" />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
}));
