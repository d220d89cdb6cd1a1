import type { Membership } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useMembershipPractice } from '../../hooks/practices';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { ListRow } from '../ListRow';

interface PracticeRowProps {
  membership: Membership;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onSelect(practiceId: string): void;
}

/** One of the user's practices. It is selectable only once it has loaded, because it cannot open before that. */
export function PracticeRow({ membership, isSelected, onSelect }: PracticeRowProps) {
  const { t } = useTranslation(['settings', 'common']);
  const translateError = useErrorTranslator();
  const { data: practice, error } = useMembershipPractice(membership);

  if (!practice) {
    const loadError = practice === null ? 'not_allowed' : error;
    const description = loadError ? translateError(loadError) : t('common:loading');
    return <ListRow icon="domain" color="textSecondary" title={t('practice.title')} description={description} />;
  }
  return (
    <ListRow
      icon="domain"
      title={practice.name}
      description={t(`roles.${membership.role}`)}
      isSelected={isSelected}
      onPress={() => onSelect(practice.id)}
    />
  );
}
