import { defineTranslations } from '../defineTranslations';

export const history = defineTranslations({
  en: {
    sections: { conditions: 'Conditions', medications: 'Medications', allergies: 'Allergies', habits: 'Habits' },
    edit: {
      conditions: 'Edit conditions',
      medications: 'Edit medications',
      allergies: 'Edit allergies',
      habits: 'Edit habits',
    },
    placeholders: {
      conditions: 'Diagnoses, surgeries, family history',
      medications: 'Medicines and supplements, with their doses',
      allergies: 'Allergies and intolerances',
      habits: 'Meals, activity, sleep, alcohol, tobacco',
    },
    notRecorded: 'Not recorded',
    pregnant: {
      title: 'Pregnant',
      description: 'Hides BMI class, energy estimates and the other indicators, which don’t apply in pregnancy.',
    },
    allergies: {
      recorded: 'Allergies: {{allergies}}',
      notRecorded: 'No allergies recorded',
      loading: 'Loading allergies…',
      notLoaded: 'Allergies not loaded. Ask the patient.',
    },
  },
  es: {
    sections: { conditions: 'Patologías', medications: 'Medicación', allergies: 'Alergias', habits: 'Hábitos' },
    edit: {
      conditions: 'Editar patologías',
      medications: 'Editar medicación',
      allergies: 'Editar alergias',
      habits: 'Editar hábitos',
    },
    placeholders: {
      conditions: 'Diagnósticos, cirugías, antecedentes familiares',
      medications: 'Medicamentos y suplementos, con sus dosis',
      allergies: 'Alergias e intolerancias',
      habits: 'Comidas, actividad, sueño, alcohol, tabaco',
    },
    notRecorded: 'Sin registrar',
    pregnant: {
      title: 'Embarazada',
      description:
        'Oculta la clasificación del IMC, el gasto energético y los demás indicadores, que no se aplican en el embarazo.',
    },
    allergies: {
      recorded: 'Alergias: {{allergies}}',
      notRecorded: 'Sin alergias registradas',
      loading: 'Cargando alergias…',
      notLoaded: 'Alergias sin cargar. Pregunta al paciente.',
    },
  },
  pt: {
    sections: { conditions: 'Patologias', medications: 'Medicamentos', allergies: 'Alergias', habits: 'Hábitos' },
    edit: {
      conditions: 'Editar patologias',
      medications: 'Editar medicamentos',
      allergies: 'Editar alergias',
      habits: 'Editar hábitos',
    },
    placeholders: {
      conditions: 'Diagnósticos, cirurgias, histórico familiar',
      medications: 'Medicamentos e suplementos, com as doses',
      allergies: 'Alergias e intolerâncias',
      habits: 'Refeições, atividade, sono, álcool, tabaco',
    },
    notRecorded: 'Não registrado',
    pregnant: {
      title: 'Gestante',
      description:
        'Oculta a classificação do IMC, o gasto energético e os demais indicadores, que não se aplicam na gestação.',
    },
    allergies: {
      recorded: 'Alergias: {{allergies}}',
      notRecorded: 'Nenhuma alergia registrada',
      loading: 'Carregando alergias…',
      notLoaded: 'Alergias não carregadas. Pergunte ao paciente.',
    },
  },
});
