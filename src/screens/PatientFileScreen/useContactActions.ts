import type { Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useDependencies } from '../../dependencies/DependenciesContext';

/** Each action is undefined when the patient lacks that contact detail. */
export function useContactActions({ phone, email }: Patient) {
  const { t } = useTranslation('patientFile');
  const { links } = useDependencies().device;
  const { showSnackbar } = useSnackbar();

  async function callPhone(phoneNumber: string) {
    if (!(await links.callPhone(phoneNumber))) showSnackbar(t('callUnavailable', { phone: phoneNumber }));
  }

  async function composeEmail(address: string) {
    if (!(await links.composeEmail(address))) showSnackbar(t('emailUnavailable', { email: address }));
  }

  return {
    callPatient: phone ? () => callPhone(phone) : undefined,
    emailPatient: email ? () => composeEmail(email) : undefined,
  };
}
