import type { PatientsErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const patientsErrors = defineTranslations<Record<PatientsErrorReason, string>>({
  en: {
    birth_date_incomplete: 'Enter the day, month and year of birth.',
    birth_year_invalid: 'Enter all four digits of the year, 1900 or later.',
    date_in_future: 'Enter today’s date or an earlier one.',
    phone_invalid: 'Enter one full phone number, like +1 202 555 0142.',
  },
  es: {
    birth_date_incomplete: 'Escribe el día, el mes y el año de nacimiento.',
    birth_year_invalid: 'Escribe las cuatro cifras del año, de 1900 en adelante.',
    date_in_future: 'Escribe la fecha de hoy o una anterior.',
    phone_invalid: 'Escribe un solo teléfono completo, como +34 612 345 678.',
  },
  pt: {
    birth_date_incomplete: 'Digite o dia, o mês e o ano de nascimento.',
    birth_year_invalid: 'Digite os quatro dígitos do ano, de 1900 em diante.',
    date_in_future: 'Digite a data de hoje ou uma anterior.',
    phone_invalid: 'Digite um único telefone completo, como (11) 91234-5678.',
  },
});
