import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequiredContext } from '../dependencies/createRequiredContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms, and to false when they cancel or close the sheet. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const [ConfirmationContext, useConfirmation] = createRequiredContext<RequestConfirmation>('ConfirmationProvider');
export { useConfirmation };

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<Confirmation & { resolve(isConfirmed: boolean): void }>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    setRequest(undefined);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('actions.cancel')}
                variant="secondary"
                onPress={() => resolveRequest(false)}
              />
            </>
          }
        >
          <AppText color="textSecondary">{request.message}</AppText>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
