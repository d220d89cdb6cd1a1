import type { Patient } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { PatientSearchList } from '../../components/patients/PatientSearchList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDirectConversation } from '../../hooks/chat';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { styles } from './styles';

export function NewConversationScreen({ navigation }: ScreenProps<'NewConversation'>) {
  const { t } = useTranslation(['chat', 'common']);
  const { colors } = useTheme();
  const lookup = useMutation({ mutationFn: useDirectConversation() });

  function openConversation(patient: Patient) {
    if (lookup.isPending) return;
    lookup.mutate(patient, {
      onSuccess(conversationId) {
        if (navigation.isFocused()) navigation.replace('Conversation', { conversationId });
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('newConversation')}
        accessory={
          lookup.isPending && (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} style={styles.spinner} />
          )
        }
      />
      <View style={styles.actions}>
        <Card style={styles.groupCard}>
          <ListRow
            icon="account-multiple-plus-outline"
            color="primary"
            title={t('group.new')}
            onPress={() => navigation.navigate('NewGroup')}
          />
        </Card>
        <ErrorNotice error={lookup.error} />
      </View>
      <PatientSearchList onSelect={openConversation} />
    </Screen>
  );
}
