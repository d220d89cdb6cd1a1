import type { ConsultationsErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const consultationsErrors = defineTranslations<Record<ConsultationsErrorReason, string>>({
  en: {
    consultation_signed: 'This consultation is already signed and can’t be changed. Add your changes as an addendum.',
    consultation_empty: 'Add a note, a measurement or a clip before signing off.',
    draft_missing: 'This draft was discarded or hasn’t been saved yet. Save it, then try again.',
    addenda_too_long:
      'Notes and addenda can total {{maxLength, number}} characters. Shorten this one or start a new consultation.',
  },
  es: {
    consultation_signed: 'Esta consulta ya está firmada y no se puede modificar. Añade tus cambios como adenda.',
    consultation_empty: 'Añade una nota, una medición o un audio antes de firmar.',
    draft_missing: 'Este borrador se descartó o aún no se ha guardado. Guárdalo e inténtalo de nuevo.',
    addenda_too_long:
      'Las notas y las adendas pueden sumar {{maxLength, number}} caracteres. Acorta esta o empieza otra consulta.',
  },
  pt: {
    consultation_signed: 'Esta consulta já foi assinada e não pode ser alterada. Inclua suas alterações como adendo.',
    consultation_empty: 'Adicione uma anotação, uma medida ou um áudio antes de assinar.',
    draft_missing: 'Este rascunho foi descartado ou ainda não foi salvo. Salve-o e tente de novo.',
    addenda_too_long:
      'As anotações e os adendos podem somar {{maxLength, number}} caracteres. Encurte este ou inicie outra consulta.',
  },
});
