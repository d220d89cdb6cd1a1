import type { CalendarDate, Instant, Language } from '@sorrel/domain';

const ENGLISH_LABELS = {
  plan: 'Treatment plan',
  progressReport: 'Progress report',
  patient: 'Patient',
  startDate: 'Start date',
  period: 'Period',
  issueDate: 'Issued',
  goals: 'Goals',
  content: 'Meals and guidance',
  summary: 'Summary',
  weightChart: 'Weight over time (kg)',
  measurements: 'Measurements',
  noMeasurements: 'No measurements have been recorded yet.',
  date: 'Date',
  weightKg: 'Weight',
  heightCm: 'Height',
  bmi: 'BMI',
  waistCm: 'Waist',
  bodyFatPct: 'Body fat',
  percentagePoints: 'points',
  formatSince: (date: string) => `since ${date}`,
  formatPageNumber: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
};

const LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  es: {
    plan: 'Plan de tratamiento',
    progressReport: 'Informe de evolución',
    patient: 'Paciente',
    startDate: 'Fecha de inicio',
    period: 'Periodo',
    issueDate: 'Fecha de emisión',
    goals: 'Objetivos',
    content: 'Comidas y pautas',
    summary: 'Resumen',
    weightChart: 'Evolución del peso (kg)',
    measurements: 'Mediciones',
    noMeasurements: 'Aún no hay mediciones registradas.',
    date: 'Fecha',
    weightKg: 'Peso',
    heightCm: 'Altura',
    bmi: 'IMC',
    waistCm: 'Cintura',
    bodyFatPct: 'Grasa corporal',
    percentagePoints: 'p. p.',
    formatSince: (date) => `desde el ${date}`,
    formatPageNumber: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
  },
  pt: {
    plan: 'Plano de tratamento',
    progressReport: 'Relatório de evolução',
    patient: 'Paciente',
    startDate: 'Data de início',
    period: 'Período',
    issueDate: 'Data de emissão',
    goals: 'Metas',
    content: 'Refeições e orientações',
    summary: 'Resumo',
    weightChart: 'Evolução do peso (kg)',
    measurements: 'Medidas',
    noMeasurements: 'Ainda não há medidas registradas.',
    date: 'Data',
    weightKg: 'Peso',
    heightCm: 'Altura',
    bmi: 'IMC',
    waistCm: 'Cintura',
    bodyFatPct: 'Gordura corporal',
    percentagePoints: 'p.p.',
    formatSince: (date) => `desde ${date}`,
    formatPageNumber: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
  },
};

const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', es: 'es', pt: 'pt-BR' };

export function createReportLocale(language: Language, timeZone: string) {
  const languageTag = LANGUAGE_TAGS[language];
  const fractionDigits = { minimumFractionDigits: 1, maximumFractionDigits: 3 };
  // `Date.parse` reads a calendar date as UTC midnight.
  const dateFormat = new Intl.DateTimeFormat(languageTag, { dateStyle: 'medium', timeZone: 'UTC' });
  const instantFormat = new Intl.DateTimeFormat(languageTag, { dateStyle: 'medium', timeZone });
  const decimalFormat = new Intl.NumberFormat(languageTag, fractionDigits);
  const differenceFormat = new Intl.NumberFormat(languageTag, { ...fractionDigits, signDisplay: 'exceptZero' });

  return {
    languageTag,
    labels: LABELS[language],
    formatDate: (date: CalendarDate) => dateFormat.format(Date.parse(date)),
    /** Formats the calendar date of `instant` in `timeZone`. */
    formatInstant: (instant: Instant) => instantFormat.format(instant),
    formatDecimal: (value: number) => decimalFormat.format(value),
    formatDifference: (value: number) => differenceFormat.format(value).replace('-', '−'),
  };
}
export type ReportLocale = ReturnType<typeof createReportLocale>;
