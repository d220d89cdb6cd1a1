import { useTranslation } from 'react-i18next';
import { capitalizeText } from '../../i18n/capitalizeText';

/** Each translation key with the stored values that it covers, in lower case and without separators. */
const METHOD_PATTERNS = [
  ['card', /^(card|cardpresent|prepaidcard)$/],
  ['creditCard', /^(credit|creditcard|cc)$/],
  ['debitCard', /^(debit|debitcard)$/],
  ['cash', /^cash$/],
  ['bankTransfer', /^(bank|wire)?transfer$/],
  ['directDebit', /^(direct|sepa|ach|bacs)debit$/],
  ['wallet', /^(wallet|digitalwallet|accountmoney|applepay|googlepay)$/],
] as const;

/** Matches snake_case, dotted and camelCase identifiers. */
const IDENTIFIER_PATTERN = /^\S*[_.]\w+$|^[a-z]+[A-Z\d]\w*$/;

/** `method` is a provider's code or text typed by a user. Returns the empty string when it is blank. */
export function usePaymentMethodName(method: string): string {
  const { t } = useTranslation('payments');
  const text = method.trim();
  const normalizedText = text.toLowerCase().replace(/[\s_-]/g, '');
  const methodKey = METHOD_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0];

  if (methodKey) return t(`methods.${methodKey}`);
  return IDENTIFIER_PATTERN.test(text) ? t('methods.other') : capitalizeText(text);
}
