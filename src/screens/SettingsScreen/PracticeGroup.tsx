import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { ListRow } from '../../components/ListRow';
import { PracticeRow } from '../../components/account/PracticeRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Sheet } from '../../components/Sheet';

export function PracticeGroup() {
  const { t } = useTranslation(['settings', 'activity']);
  const navigation = useNavigation();
  const { practice, membership, memberships, selectPractice } = usePractice();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  function switchPractice(practiceId: string) {
    setIsSwitcherOpen(false);
    selectPractice(practiceId);
  }

  return (
    <>
      <SettingsGroup title={t('practice.title')}>
        <ListRow icon="domain" title={practice.name} description={t(`roles.${membership.role}`)} />
        {memberships.length > 1 && (
          <ListRow icon="swap-horizontal" title={t('practice.switch')} onPress={() => setIsSwitcherOpen(true)} />
        )}
        {membership.role === 'owner' && (
          <ListRow
            icon="history"
            title={t('activity:title')}
            description={t('activity:description')}
            onPress={() => navigation.navigate('ActivityLog')}
          />
        )}
      </SettingsGroup>
      {isSwitcherOpen && (
        <Sheet title={t('practice.switch')} onClose={() => setIsSwitcherOpen(false)}>
          {memberships.map((option) => (
            <PracticeRow
              key={option.id}
              membership={option}
              isSelected={option.id === membership.id}
              onSelect={switchPractice}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
