import type { FormResponse } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useFormResponseOpener } from '../../../hooks/formResponses';
import { useFormatters } from '../../../i18n/useFormatters';

export const FormResponseCard = memo(function FormResponseCard({ response }: { response: FormResponse }) {
  const { t } = useTranslation('forms');
  const { formatDateTime } = useFormatters();
  const openResponse = useFormResponseOpener();

  return (
    <Card onPress={() => openResponse(response)}>
      <ListRow
        icon="clipboard-text-outline"
        title={response.formTitle || t('untitled')}
        description={t('submitted', { dateTime: formatDateTime(response.submittedAt) })}
        accessory={<Icon name="chevron-right" color="textSecondary" />}
      />
    </Card>
  );
});
