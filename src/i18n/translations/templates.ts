import { defineTranslations } from '../defineTranslations';

export const templates = defineTranslations({
  en: {
    title: 'My templates',
    use: 'Use a template',
    fromLastConsultation: 'Start from the last consultation',
    manage: 'Manage my templates',
    create: 'New template',
    edit: 'Edit template',
    name: 'Template name',
    nameHint: 'Only you see your templates. Leave patient details out of them.',
    emptyTitle: 'No templates of your own yet',
    emptyMessage: 'Write the headings you use most once, then add them to any consultation.',
    deletion: {
      title: 'Delete this template?',
      message: 'Consultations that used it keep their text.',
      confirm: 'Delete template',
    },
    builtIn: {
      firstVisit: {
        name: 'First visit',
        reason: 'First visit',
        notes:
          'Goals: \nWeight history: \n24-hour recall: \nLikes and dislikes: \nDigestion: \nFluids and alcohol: \nPhysical activity: \nSleep and stress: ',
        assessment: 'Nutrition diagnosis: \nReadiness to change: ',
        planChanges: 'Agreed goals: \nEducation given: \nNext visit: ',
      },
      followUp: {
        name: 'Follow-up',
        reason: 'Follow-up',
        notes:
          'Since the last visit: \nFollowing the plan: \nDifficulties: \nAppetite and digestion: \nPhysical activity: ',
        assessment: 'Progress toward goals: ',
        planChanges: 'Keep: \nChange: \nNext visit: ',
      },
    },
  },
  es: {
    title: 'Mis plantillas',
    use: 'Usar una plantilla',
    fromLastConsultation: 'Partir de la última consulta',
    manage: 'Gestionar mis plantillas',
    create: 'Nueva plantilla',
    edit: 'Editar plantilla',
    name: 'Nombre de la plantilla',
    nameHint: 'Solo tú ves tus plantillas. No incluyas datos de pacientes.',
    emptyTitle: 'Aún no tienes plantillas propias',
    emptyMessage: 'Escribe una vez los apartados que más usas y añádelos a cualquier consulta.',
    deletion: {
      title: '¿Eliminar esta plantilla?',
      message: 'Las consultas que la usaron conservan su texto.',
      confirm: 'Eliminar plantilla',
    },
    builtIn: {
      firstVisit: {
        name: 'Primera consulta',
        reason: 'Primera consulta',
        notes:
          'Objetivos: \nHistoria ponderal: \nRecordatorio de 24 horas: \nPreferencias y aversiones: \nDigestión: \nLíquidos y alcohol: \nActividad física: \nSueño y estrés: ',
        assessment: 'Diagnóstico nutricional: \nDisposición al cambio: ',
        planChanges: 'Objetivos acordados: \nEducación nutricional: \nPróxima consulta: ',
      },
      followUp: {
        name: 'Seguimiento',
        reason: 'Seguimiento',
        notes:
          'Desde la última consulta: \nAdherencia al plan: \nDificultades: \nApetito y digestión: \nActividad física: ',
        assessment: 'Avance hacia los objetivos: ',
        planChanges: 'Mantener: \nCambiar: \nPróxima consulta: ',
      },
    },
  },
  pt: {
    title: 'Meus modelos',
    use: 'Usar um modelo',
    fromLastConsultation: 'Partir da última consulta',
    manage: 'Gerenciar meus modelos',
    create: 'Novo modelo',
    edit: 'Editar modelo',
    name: 'Nome do modelo',
    nameHint: 'Só você vê os seus modelos. Não inclua dados de pacientes.',
    emptyTitle: 'Você ainda não tem modelos próprios',
    emptyMessage: 'Escreva uma vez os tópicos que mais usa e adicione-os a qualquer consulta.',
    deletion: {
      title: 'Excluir este modelo?',
      message: 'As consultas que o usaram mantêm o texto.',
      confirm: 'Excluir modelo',
    },
    builtIn: {
      firstVisit: {
        name: 'Primeira consulta',
        reason: 'Primeira consulta',
        notes:
          'Objetivos: \nHistórico de peso: \nRecordatório de 24 horas: \nPreferências e aversões: \nDigestão: \nLíquidos e álcool: \nAtividade física: \nSono e estresse: ',
        assessment: 'Diagnóstico nutricional: \nProntidão para a mudança: ',
        planChanges: 'Metas combinadas: \nOrientações dadas: \nPróxima consulta: ',
      },
      followUp: {
        name: 'Retorno',
        reason: 'Retorno',
        notes: 'Desde a última consulta: \nAdesão ao plano: \nDificuldades: \nApetite e digestão: \nAtividade física: ',
        assessment: 'Evolução em relação às metas: ',
        planChanges: 'Manter: \nMudar: \nPróxima consulta: ',
      },
    },
  },
});
