import { yupResolver } from '@hookform/resolvers/yup';
import { nameField } from '@sorrel/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { usePractice } from '../../auth/PracticeContext';
import { useSession } from '../../auth/SessionProvider';
import { ControlledTextField } from '../../components/ControlledTextField';
import { ListRow } from '../../components/ListRow';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useDisplayName, useProfileUpdate } from '../../hooks/profile';
import type { ScreenProps } from '../../navigation/routes';
import { PermissionGroup } from './PermissionGroup';

const profileFormSchema = object({ displayName: nameField });

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { email } = useSession();
  const { practice, membership } = usePractice();
  const { showSnackbar } = useSnackbar();
  const profileUpdate = useProfileUpdate();
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(profileFormSchema),
    defaultValues: { displayName: useDisplayName() },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function closeSavedForm() {
    showSnackbar(t('profile.saved'));
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) => profileUpdate.mutate(values, { onSuccess: closeSavedForm }));

  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      <ScreenContent
        footer={
          formState.isDirty && (
            <SaveFooter error={profileUpdate.error} isSaving={profileUpdate.isPending} onSave={submitForm} />
          )
        }
      >
        <ControlledTextField
          control={control}
          name="displayName"
          label={t('profile.displayName')}
          hint={t('profile.displayNameHint')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SettingsGroup>
          <ListRow icon="email-outline" title={email} description={t('profile.email')} />
          <ListRow
            icon="badge-account-outline"
            title={t(`roles.${membership.role}`)}
            description={t('profile.role', { practiceName: practice.name })}
          />
        </SettingsGroup>
        <PermissionGroup />
      </ScreenContent>
    </Screen>
  );
}
