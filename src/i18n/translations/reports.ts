import { defineTranslations } from '../defineTranslations';

export const reports = defineTranslations({
  en: {
    planTitle: 'Treatment plan',
    progressTitle: 'Progress report',
    preview: 'PDF preview',
    sendInChat: 'Send in chat',
    share: 'Share',
    offline: { title: 'A PDF needs a connection', message: 'It will be created as soon as you are back online.' },
  },
  es: {
    planTitle: 'Plan de tratamiento',
    progressTitle: 'Informe de evolución',
    preview: 'Vista previa del PDF',
    sendInChat: 'Enviar por chat',
    share: 'Compartir',
    offline: { title: 'El PDF necesita conexión', message: 'Se creará en cuanto vuelvas a tener conexión.' },
  },
  pt: {
    planTitle: 'Plano de tratamento',
    progressTitle: 'Relatório de evolução',
    preview: 'Prévia do PDF',
    sendInChat: 'Enviar na conversa',
    share: 'Compartilhar',
    offline: { title: 'O PDF precisa de conexão', message: 'Ele será criado assim que a conexão voltar.' },
  },
});
