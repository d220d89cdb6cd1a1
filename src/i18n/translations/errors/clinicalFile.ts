import type { ClinicalFileErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const clinicalFileErrors = defineTranslations<Record<ClinicalFileErrorReason, string>>({
  en: {
    weight_invalid: 'Enter the weight in kilograms, from 2 to 400.',
    height_invalid: 'Enter the height in centimeters, from 40 to 250.',
    waist_invalid: 'Enter the waist in centimeters, from 30 to 250.',
    body_fat_invalid: 'Enter body fat as a percentage, from 2 to 75.',
    measurement_empty: 'Enter at least one value.',
    record_voided: 'This entry was deleted while you were editing. Add it as a new one.',
    test_empty: 'Add at least one value or a file.',
    test_value_ambiguous: 'A number like 1,200 can be read two ways. Write 1200 or 1.2, in the range too.',
    too_many_test_values: 'A test holds up to 100 values. Add the rest as another test.',
  },
  es: {
    weight_invalid: 'Escribe el peso en kilogramos, de 2 a 400.',
    height_invalid: 'Escribe la altura en centímetros, de 40 a 250.',
    waist_invalid: 'Escribe la cintura en centímetros, de 30 a 250.',
    body_fat_invalid: 'Escribe la grasa corporal en porcentaje, de 2 a 75.',
    measurement_empty: 'Escribe al menos un valor.',
    record_voided: 'Este registro se eliminó mientras lo editabas. Añádelo como uno nuevo.',
    test_empty: 'Añade al menos un valor o un archivo.',
    test_value_ambiguous: 'Un número como 1.200 se puede leer de dos formas. Escribe 1200 o 1,2, también en el rango.',
    too_many_test_values: 'Un análisis admite hasta 100 valores. Añade el resto en otro.',
  },
  pt: {
    weight_invalid: 'Digite o peso em quilogramas, de 2 a 400.',
    height_invalid: 'Digite a altura em centímetros, de 40 a 250.',
    waist_invalid: 'Digite a cintura em centímetros, de 30 a 250.',
    body_fat_invalid: 'Digite a gordura corporal em porcentagem, de 2 a 75.',
    measurement_empty: 'Digite pelo menos um valor.',
    record_voided: 'Este registro foi excluído enquanto você editava. Adicione-o como um novo.',
    test_empty: 'Adicione pelo menos um valor ou um arquivo.',
    test_value_ambiguous: 'Um número como 1.200 pode ser lido de duas formas. Digite 1200 ou 1,2, também na faixa.',
    too_many_test_values: 'Um exame aceita até 100 valores. Adicione o restante em outro.',
  },
});
