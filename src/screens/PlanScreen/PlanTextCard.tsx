import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

/** Shows each line of `text` as a paragraph, so that one meal is set apart from the next. */
export function PlanTextCard({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation('history');
  const paragraphs = text.split(/\r?\n/).filter((line) => line.trim() !== '');

  return (
    <Card>
      <AppText role="heading" variant="label" color="primary">
        {label}
      </AppText>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} selectable>
          {paragraph}
        </AppText>
      ))}
      {paragraphs.length === 0 && <AppText color="textSecondary">{t('notRecorded')}</AppText>}
    </Card>
  );
}
