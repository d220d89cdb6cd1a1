import { defineTranslations } from '../defineTranslations';

export const indicators = defineTranslations({
  en: {
    title: 'Indicators',
    disclaimer: 'For information, not a diagnosis',
    inputDates: {
      weight: 'Weight {{date}}, height {{heightDate}}',
      waist: 'Waist {{date}}, height {{heightDate}}',
    },
    bmi: {
      label: 'Body mass index',
      formula: 'kg/m²',
      adultFormula: 'kg/m², WHO adult classes',
      classes: {
        underweight: 'Underweight',
        normal: 'Normal weight',
        overweight: 'Overweight',
        obesity1: 'Obesity class I',
        obesity2: 'Obesity class II',
        obesity3: 'Obesity class III',
      },
    },
    waistToHeight: {
      label: 'Waist-to-height ratio',
      formula: 'NICE NG246',
      classes: { healthy: 'Healthy', increased: 'Increased', high: 'High' },
    },
    restingEnergy: { label: 'Resting energy', formula: 'Mifflin-St Jeor', value: '{{value}} kcal/day' },
    bodyComposition: {
      fatMass: 'Fat mass',
      fatFreeMass: 'Fat-free mass',
      formula: 'Weight × body fat, and the remainder',
    },
    weightLoss:
      'Weight down {{percentage}}% from {{highestDate}} to {{date}}. If unintended, this meets the GLIM weight criterion.',
  },
  es: {
    title: 'Indicadores',
    disclaimer: 'Orientativos, no son un diagnóstico',
    inputDates: {
      weight: 'Peso {{date}}, altura {{heightDate}}',
      waist: 'Cintura {{date}}, altura {{heightDate}}',
    },
    bmi: {
      label: 'Índice de masa corporal',
      formula: 'kg/m²',
      adultFormula: 'kg/m², clasificación de la OMS',
      classes: {
        underweight: 'Bajo peso',
        normal: 'Normopeso',
        overweight: 'Sobrepeso',
        obesity1: 'Obesidad grado I',
        obesity2: 'Obesidad grado II',
        obesity3: 'Obesidad grado III',
      },
    },
    waistToHeight: {
      label: 'Índice cintura-altura',
      formula: 'NICE NG246',
      classes: { healthy: 'Saludable', increased: 'Aumentado', high: 'Alto' },
    },
    restingEnergy: { label: 'Gasto en reposo', formula: 'Mifflin-St Jeor', value: '{{value}} kcal/día' },
    bodyComposition: {
      fatMass: 'Masa grasa',
      fatFreeMass: 'Masa libre de grasa',
      formula: 'Peso × grasa corporal, y el resto',
    },
    weightLoss:
      'El peso bajó un {{percentage}} % entre el {{highestDate}} y el {{date}}. Si fue involuntario, cumple el criterio de peso GLIM.',
  },
  pt: {
    title: 'Indicadores',
    disclaimer: 'Informativos, não são diagnóstico',
    inputDates: {
      weight: 'Peso {{date}}, altura {{heightDate}}',
      waist: 'Cintura {{date}}, altura {{heightDate}}',
    },
    bmi: {
      label: 'Índice de massa corporal',
      formula: 'kg/m²',
      adultFormula: 'kg/m², classificação da OMS',
      classes: {
        underweight: 'Baixo peso',
        normal: 'Eutrofia',
        overweight: 'Sobrepeso',
        obesity1: 'Obesidade grau I',
        obesity2: 'Obesidade grau II',
        obesity3: 'Obesidade grau III',
      },
    },
    waistToHeight: {
      label: 'Relação cintura-estatura',
      formula: 'NICE NG246',
      classes: { healthy: 'Saudável', increased: 'Aumentada', high: 'Alta' },
    },
    restingEnergy: { label: 'Gasto em repouso', formula: 'Mifflin-St Jeor', value: '{{value}} kcal/dia' },
    bodyComposition: {
      fatMass: 'Massa gorda',
      fatFreeMass: 'Massa livre de gordura',
      formula: 'Peso × gordura corporal, e o restante',
    },
    weightLoss:
      'Entre {{highestDate}} e {{date}}, o peso caiu {{percentage}}%. Se foi involuntário, atende ao critério de peso GLIM.',
  },
});
