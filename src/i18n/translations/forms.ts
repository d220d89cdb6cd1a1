import { defineTranslations } from '../defineTranslations';

export const forms = defineTranslations({
  en: {
    title: 'Form response',
    untitled: 'Untitled form',
    submitted: 'Submitted {{dateTime}}',
    openFile: 'Open file',
    yes: 'Yes',
    no: 'No',
    blank: 'Not answered',
    noAnswers: 'This form was submitted with no answers.',
    empty: { title: 'No forms yet', message: 'Forms that this patient completes will appear here.' },
  },
  es: {
    title: 'Respuestas del formulario',
    untitled: 'Formulario sin título',
    submitted: 'Enviado el {{dateTime}}',
    openFile: 'Abrir ficha',
    yes: 'Sí',
    no: 'No',
    blank: 'Sin respuesta',
    noAnswers: 'Este formulario se envió sin respuestas.',
    empty: { title: 'Aún no hay formularios', message: 'Los formularios que complete este paciente aparecerán aquí.' },
  },
  pt: {
    title: 'Respostas do formulário',
    untitled: 'Formulário sem título',
    submitted: 'Enviado em {{dateTime}}',
    openFile: 'Abrir prontuário',
    yes: 'Sim',
    no: 'Não',
    blank: 'Sem resposta',
    noAnswers: 'Este formulário foi enviado sem respostas.',
    empty: { title: 'Nenhum formulário ainda', message: 'Os formulários que este paciente responder aparecerão aqui.' },
  },
});
