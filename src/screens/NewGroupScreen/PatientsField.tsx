import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPatientsSheet } from '../../components/chat/AddPatientsSheet';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/FieldFrame';
import { GroupMemberList, type GroupMember } from '../../components/chat/GroupMemberList';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';

interface PatientsFieldProps {
  errorReason: string | undefined;
  onChange(patientIds: string[]): void;
}

export function PatientsField({ errorReason, onChange }: PatientsFieldProps) {
  const { t } = useTranslation(['chat', 'common']);
  const translateError = useErrorTranslator();
  const [members, setMembers] = useState<GroupMember[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeMembers(nextMembers: GroupMember[]) {
    setMembers(nextMembers);
    onChange(nextMembers.map(({ id }) => id));
  }

  function addMembers(addedMembers: GroupMember[]) {
    changeMembers([...members, ...addedMembers]);
    setIsSheetOpen(false);
  }

  return (
    <>
      <FieldFrame
        label={members.length > 0 ? t('memberCount', { count: members.length }) : t('common:tabs.Patients')}
        error={errorReason && translateError(errorReason)}
      >
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t('group.addPatients')}
          onPress={() => setIsSheetOpen(true)}
        />
      </FieldFrame>
      <GroupMemberList
        members={members}
        onRemove={(removedMember) => changeMembers(members.filter((member) => member !== removedMember))}
      />
      {isSheetOpen && (
        <AddPatientsSheet
          memberIds={members.map(({ id }) => id)}
          onAdd={addMembers}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
