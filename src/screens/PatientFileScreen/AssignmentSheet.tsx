import { isAppointmentProvider, type Patient } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { SaveFooter } from '../../components/SaveFooter';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useMembers } from '../../hooks/practices';
import { useCallable } from '../../hooks/useCallable';

export function AssignmentSheet({ patient, onClose }: { patient: Patient; onClose(): void }) {
  const { t } = useTranslation(['patientFile', 'common']);
  const { showSnackbar } = useSnackbar();
  const membersQuery = useMembers();
  const [assignedUserId, setAssignedUserId] = useState(patient.assignedUserId);
  const assignment = useCallable('assignPatient', {
    onSuccess() {
      showSnackbar(t('assignment.done'));
      onClose();
    },
  });

  const candidates = membersQuery.data
    ?.filter((member) => isAppointmentProvider(member) || member.userId === patient.assignedUserId)
    .map(({ userId, displayName }) => ({ userId, name: displayName || t('common:colleague') }))
    .sort((first, second) => first.name.localeCompare(second.name));
  const footer = candidates && (
    <SaveFooter
      error={assignment.error}
      isSaving={assignment.isPending}
      onSave={() => assignment.mutate({ patientId: patient.id, assignedUserId })}
    />
  );

  return (
    <Sheet title={t('assignment.title')} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{t('assignment.message')}</AppText>
      {candidates ? (
        <View role="radiogroup">
          {[...candidates, { userId: null, name: t('assignment.nobody') }].map(({ userId, name }) => (
            <ListRow
              key={String(userId)}
              title={name}
              isSelected={userId === assignedUserId}
              onPress={() => setAssignedUserId(userId)}
            />
          ))}
        </View>
      ) : (
        <QueryFallback query={membersQuery} />
      )}
    </Sheet>
  );
}
