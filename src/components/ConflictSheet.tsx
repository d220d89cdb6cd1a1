import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { Sheet } from './Sheet';

export interface ConflictField<Name extends string> {
  name: Name;
  label: string;
  localText: string;
  storedText: string;
  /** The text when editing began. If only one version differs from it, "Keep both" takes that version. */
  baseText?: string;
  /** True joins the two texts on one line for "Keep both". */
  isSingleLine?: boolean;
}

interface ConflictSheetProps<Name extends string> {
  fields: ConflictField<Name>[];
  /** Receives the chosen text of every field. The caller saves it on the stored revision. */
  onResolve(texts: Record<Name, string>): void;
  onClose(): void;
}

function combineTexts({ localText, storedText, baseText, isSingleLine }: ConflictField<string>): string {
  if (storedText === baseText) return localText;
  if (localText === baseText) return storedText;
  if (localText.startsWith(storedText)) return localText;
  if (storedText.startsWith(localText)) return storedText;
  return [storedText, localText].join(isSingleLine ? ' / ' : '\n\n');
}

/** Shows both versions after a `revision_conflict`, for drafts, history sections and plans. */
export function ConflictSheet<Name extends string>({ fields, onResolve, onClose }: ConflictSheetProps<Name>) {
  const { t } = useTranslation();
  const differingFields = fields.filter((field) => field.localText !== field.storedText);

  function resolveConflict(selectText: (field: ConflictField<Name>) => string) {
    onResolve(Object.fromEntries(fields.map((field) => [field.name, selectText(field)])) as Record<Name, string>);
  }

  const footer = (
    <>
      <Button label={t('conflict.keepBoth')} onPress={() => resolveConflict(combineTexts)} />
      <ButtonRow>
        <Button
          label={t('conflict.keepMine')}
          variant="secondary"
          isCompact
          onPress={() => resolveConflict((field) => field.localText)}
        />
        <Button
          label={t('conflict.keepTheirs')}
          variant="secondary"
          isCompact
          onPress={() => resolveConflict((field) => field.storedText)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={t('conflict.title')} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{t('conflict.message')}</AppText>
      {differingFields.map((field) => (
        <Fragment key={field.name}>
          <AppText variant="label">{field.label}</AppText>
          <Card>
            <AppText variant="captionStrong" color="primary">
              {t('conflict.mine')}
            </AppText>
            <AppText selectable>{field.localText || t('conflict.blank')}</AppText>
          </Card>
          <Card>
            <AppText variant="captionStrong" color="info">
              {t('conflict.theirs')}
            </AppText>
            <AppText selectable>{field.storedText || t('conflict.blank')}</AppText>
          </Card>
        </Fragment>
      ))}
    </Sheet>
  );
}
