import type { PlanTexts } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { ConflictSheet } from '../../components/ConflictSheet';
import { useFormatters } from '../../i18n/useFormatters';

const FIELD_NAMES = ['title', 'startDate', 'goals', 'content'] as const;

interface PlanConflictSheetProps {
  /** The texts when editing began. */
  baseTexts: PlanTexts;
  localTexts: PlanTexts;
  storedTexts: PlanTexts;
  onResolve(texts: PlanTexts): void;
  onClose(): void;
}

export function PlanConflictSheet({ baseTexts, localTexts, storedTexts, onResolve, onClose }: PlanConflictSheetProps) {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();

  function formatField(texts: PlanTexts, name: keyof PlanTexts): string {
    return name === 'startDate' ? formatDate(texts.startDate) : texts[name];
  }

  /** Two changed dates cannot be combined, so "Keep both" keeps the local one. */
  function resolveTexts(texts: PlanTexts) {
    const isStoredDate = texts.startDate === formatField(storedTexts, 'startDate');
    onResolve({ ...texts, startDate: (isStoredDate ? storedTexts : localTexts).startDate });
  }

  const fields = FIELD_NAMES.map((name) => ({
    name,
    label: t(`fields.${name}`),
    baseText: formatField(baseTexts, name),
    localText: formatField(localTexts, name),
    storedText: formatField(storedTexts, name),
    isSingleLine: name === 'title',
  }));
  return <ConflictSheet fields={fields} onResolve={resolveTexts} onClose={onClose} />;
}
