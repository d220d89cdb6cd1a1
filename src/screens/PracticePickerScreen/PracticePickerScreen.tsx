import type { Membership } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CenteredScreen } from '../../components/CenteredScreen';
import { PracticeRow } from '../../components/account/PracticeRow';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SignOutButton } from '../../components/account/SignOutButton';
import { styles } from './styles';

interface PracticePickerScreenProps {
  memberships: Membership[];
  onSelect(practiceId: string): void;
}

export function PracticePickerScreen({ memberships, onSelect }: PracticePickerScreenProps) {
  const { t } = useTranslation('signIn');
  return (
    <CenteredScreen footer={<SignOutButton />}>
      <ScreenIntro title={t('picker.heading')} message={t('picker.message')} />
      {memberships.map((membership) => (
        <Card key={membership.id} style={styles.card}>
          <PracticeRow membership={membership} onSelect={onSelect} />
        </Card>
      ))}
    </CenteredScreen>
  );
}
