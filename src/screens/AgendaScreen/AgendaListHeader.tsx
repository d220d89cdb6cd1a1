import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { DraftsBanner } from './DraftsBanner';
import { useStyles } from './styles';
import type { AgendaSelection } from './useAgendaSelection';

const ALL_PROVIDERS = '';

interface AgendaListHeaderProps {
  selection: AgendaSelection;
  pendingCount: number;
}

export function AgendaListHeader({ selection, pendingCount }: AgendaListHeaderProps) {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const { providerOptions, isPendingFilterOn } = selection;

  return (
    <View style={styles.listHeader}>
      {(pendingCount > 0 || isPendingFilterOn) && (
        <Notice
          icon="clock-alert-outline"
          tone="warning"
          title={t('pending')}
          count={pendingCount}
          trailingIcon={isPendingFilterOn ? 'close' : 'chevron-right'}
          onPress={selection.togglePendingFilter}
        />
      )}
      {!isPendingFilterOn && <DraftsBanner />}
      {!isPendingFilterOn && providerOptions.length > 1 && (
        <ChipGroup<string>
          isScrollable
          options={[{ value: ALL_PROVIDERS, label: t('allProviders') }, ...providerOptions]}
          value={selection.providerUserId ?? ALL_PROVIDERS}
          onChange={selection.selectProvider}
        />
      )}
    </View>
  );
}
