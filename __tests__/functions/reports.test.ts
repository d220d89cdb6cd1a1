import { DAY_MS, LIMITS } from '@sorrel/domain';
import { CONTENT_RIGHT } from '../../functions/src/reports/pdfTheme';
import { createDocument, readDocument } from '../support/admin';
import { createApi } from '../support/createApi';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { extractPdfPages } from '../support/extractPdfPages';
import { setUpIsolatedProject } from '../support/setUpIsolatedProject';

// 00:30 on 2 March in the practice's time zone, Europe/Madrid.
const NOW = Date.parse('2027-03-01T23:30Z');

const isolatedProject = setUpIsolatedProject();
let practice;
let patient;
let api;

beforeAll(async () => {
  practice = await createSyncedPractice({ name: 'Clínica São João' });
  patient = await practice.createPatient();
  api = createApi(practice.owner.id, { clock: { getNow: () => NOW } });
});

function parsePdf(file) {
  const pages = extractPdfPages(file);
  return { fileName: file.fileName, pages, text: pages.map((page) => page.text).join('\n') };
}

function createPlan(fields) {
  const defaults = { patientId: patient.id, title: 'Spring plan', startDate: '2027-03-01', state: 'active' };
  return createDocument('plans', { ...defaults, ...fields });
}

async function renderPlan(fields, language = 'en') {
  const plan = await createPlan(fields);
  return parsePdf(await api.createPlanPdf({ planId: plan.id, language }));
}

/** Runs in the isolated project, because each measurement would otherwise queue a trigger. */
async function renderProgress(measurements, language = 'en') {
  const { practiceId, owner, toTimestamp } = practice;
  const patientId = patient.id;
  const documents = {};
  for (const path of [`practices/${practiceId}`, `memberships/${owner.membershipId}`, `patients/${patientId}`]) {
    documents[path] = await readDocument(path);
  }
  for (const [index, { takenAt, ...values }] of measurements.entries()) {
    documents[`measurements/${index}`] = { patientId, takenAt: toTimestamp(takenAt), ...values };
  }
  await isolatedProject.resetDocuments(documents);
  const isolatedApi = createApi(owner.id, { ...isolatedProject.connection, clock: { getNow: () => NOW } });
  return parsePdf(await isolatedApi.createProgressPdf({ patientId, language }));
}

describe('createPlanPdf', () => {
  test.each([
    ['en', 'Treatment plan', ['Goals', 'Mar 1, 2027', 'Mar 2, 2027', 'Page 1 of 1']],
    ['es', 'Plan de tratamiento', ['Objetivos', '1 mar 2027', '2 mar 2027', 'Página 1 de 1']],
    ['pt', 'Plano de tratamento', ['Data de início', '1 de mar. de 2027', '2 de mar. de 2027', 'Página 1 de 1']],
  ])(
    'renders an A4 plan in %s, dated in the time zone of the practice',
    async (language, typeLabel, localizedTexts) => {
      const fields = { title: 'Alimentación mediterránea', goals: '¿Más energía? ¡Sí!', content: '½ maçã e pão às 8h' };

      const { fileName, pages, text } = await renderPlan(fields, language);

      expect(fileName).toBe(`${typeLabel} 2027-03-02 - Lucía Fernández.pdf`);
      expect(pages.map((page) => page.size)).toEqual([[595.28, 841.89]]);
      const expectedTexts = [
        'Clínica São João',
        'Lucía Fernández',
        typeLabel,
        ...Object.values(fields),
        ...localizedTexts,
      ];
      for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
    },
  );

  test('paginates long content without loss, with the practice, patient and page number on each page', async () => {
    const mealIds = Array.from({ length: 150 }, (_, index) => `Meal${index}`);
    const content = mealIds.map((mealId) => `- ${'Oats, yogurt and a small orange. '.repeat(9)}${mealId}`).join('\n');

    const { pages, text } = await renderPlan({ content });

    expect(text.match(/Meal\d+/g)).toEqual(mealIds);
    expect(pages.length).toBeGreaterThan(5);
    for (const [pageIndex, page] of pages.entries()) {
      expect(page.text).toContain('Clínica São João');
      expect(page.text).toContain(`Lucía Fernández Page ${pageIndex + 1} of ${pages.length}`);
    }
  });

  test('wraps unbroken words at the length limits within the margins', async () => {
    const { pages, text } = await renderPlan({
      title: 'W'.repeat(LIMITS.nameLength),
      content: 'x'.repeat(LIMITS.clinicalTextLength),
    });

    expect(text.match(/W/g)).toHaveLength(LIMITS.nameLength);
    expect(text.match(/x/g)).toHaveLength(LIMITS.clinicalTextLength);
    expect(Math.max(...pages.map((page) => page.maxTextX))).toBeLessThanOrEqual(Math.ceil(CONTENT_RIGHT));
  });

  test('prints markup, template and PDF syntax as typed, and keeps it out of the file name', async () => {
    const markup = '<b>{{count}} $t(x)';
    const content = `${markup} ) Tj \\ %%EOF`;
    const { id: patientId } = await practice.createPatient({ firstName: '../Ana\r\nO’Neil', lastName: markup });

    const { fileName, text } = await renderPlan({ patientId, title: `Title ${markup}`, content });

    expect(text).toContain(`Title ${markup}`);
    expect(text).toContain(`O’Neil ${markup}`);
    expect(text).toContain(content);
    expect(fileName).toBe('Treatment plan 2027-03-02 - Ana ONeil b count t x.pdf');
  });

  test('limits the file name to 255 bytes', async () => {
    const { id: patientId } = await practice.createPatient({ firstName: 'ế'.repeat(LIMITS.nameLength) });
    const plan = await createPlan({ patientId });

    const { fileName } = await api.createPlanPdf({ planId: plan.id, language: 'en' });

    expect(fileName).toMatch(/ế\.pdf$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  describe('special characters', () => {
    const title = 'Summer 🥗 ≤ 1800 kcal';
    const symbolLines = [
      'Salt ≤ 5 g, water ≥ 2 L',
      'Rice → quinoa',
      '✗ Soda ➔ water ☐ Done',
      '✅ Oats ❌ Sugar',
      '🥦 Broccoli 👍🏽 from 🇧🇷',
    ];
    let page;

    beforeAll(async () => {
      const lines = [
        ...symbolLines,
        'Oats 🥣🥣 → yogurt ≥ 2%. '.repeat(40),
        'Lunch\t200 g\r\n\uF0B7\tCafe\u0301\u0000\r\n\uF0FC\tFruit',
        'Dinner 豆腐',
      ];
      [page] = (await renderPlan({ title, content: lines.join('\n') })).pages;
    });

    test('prints symbols and emoji as typed, in the title and the content', () => {
      expect(page.text).toContain(title);
      expect(page.text).toContain(symbolLines.join('\n'));
    });

    test('wraps text that mixes fonts within the margins', () => {
      expect(page.text.match(/🥣/gu)).toHaveLength(80);
      expect(page.maxTextX).toBeLessThanOrEqual(Math.ceil(CONTENT_RIGHT));
    });

    test('prints pasted tabs, bullets, line endings and decomposed accents as clean text', () => {
      expect(page.text).toContain('Lunch 200 g\n• Café\n✓ Fruit');
    });

    test('prints a replacement character for each character that no font has', () => {
      expect(page.text).toContain('Dinner \uFFFD\uFFFD');
    });
  });

  test('omits a blank section and adds no page for blank lines', async () => {
    const { pages, text } = await renderPlan({ goals: ' \n', content: `Lunch${'\n'.repeat(200)}Dinner\n\n` });

    expect(text).not.toContain('Goals');
    expect(pages).toHaveLength(1);
  });
});

describe('createProgressPdf', () => {
  const measurements = [
    { takenAt: '2026-11-10T10:00', weightKg: 81.5, heightCm: 175, waistCm: 96, bodyFatPct: 31 },
    { takenAt: '2026-12-01T10:00', weightKg: 187, voided: true },
    { takenAt: '2027-01-05T10:00', weightKg: 79.2, waistCm: 92.5, bodyFatPct: 29.4 },
    { takenAt: '2027-02-02T00:30', weightKg: 78.3 },
  ];

  test.each([
    ['en', 'Weight over time', '−3.2 kg\nsince Nov 10, 2026', 'Feb 2, 2027 78.3 – 25.6 – –'],
    ['es', 'Evolución del peso', '−3,2 kg\ndesde el 10 nov 2026', '2 feb 2027 78,3 – 25,6 – –'],
    ['pt', 'Evolução do peso', '−3,2 kg\ndesde 10 de nov. de 2026', '2 de fev. de 2027 78,3 – 25,6 – –'],
  ])('localizes to %s the chart, summary and table', async (language, chartHeading, weightChange, latestRow) => {
    const { text } = await renderProgress(measurements, language);

    expect(text).toContain(chartHeading);
    expect(text).toContain(weightChange);
    expect(text).toContain(latestRow);
  });

  test('excludes a voided measurement, leaving one weight with no chart and no change', async () => {
    const { text } = await renderProgress(measurements.slice(0, 2));

    expect(text).toContain('81.5 kg');
    expect(text).not.toMatch(/187|Weight over time|since/);
  });

  test('charts equal weights taken at the same instant', async () => {
    const { text } = await renderProgress([measurements[0], measurements[0]]);

    expect(text).toContain('81.0\n81.5\n82.0');
  });

  test('states that a patient has no measurements', async () => {
    const { text } = await renderProgress([]);

    expect(text).toContain('No measurements have been recorded yet.');
  });

  test('lists 500 measurements, with the header row on each page', async () => {
    const weeklyMeasurements = Array.from({ length: 500 }, (_, index) => ({
      takenAt: NOW - index * 7 * DAY_MS,
      weightKg: (700 + index) / 10,
    }));

    const { pages, text } = await renderProgress(weeklyMeasurements);

    const printedWeights = [...text.matchAll(/, \d{4} ([\d.]+) –/g)].map((match) => Number(match[1]));
    expect(printedWeights).toEqual(weeklyMeasurements.map((measurement) => measurement.weightKg));
    for (const page of pages) expect(page.text).toContain('Date Weight (kg) Height (cm) BMI Waist (cm) Body fat (%)');
  });
});
