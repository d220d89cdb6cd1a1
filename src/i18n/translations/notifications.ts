import { defineTranslations } from '../defineTranslations';

export const notifications = defineTranslations({
  en: {
    title: 'Notifications',
    bellWithUnread: 'Notifications, unread: {{unreadCount}}',
    kinds: { booking: 'New appointment request', message: 'New message', form_completed: 'New form response' },
    otherKind: 'New activity',
    channelName: 'Bookings, messages and forms',
    unread: 'Unread',
    otherPractice: 'Another practice',
    markAllRead: 'Mark all as read',
    targetUnavailable: 'No longer available',
    targetNotLoaded: 'Details need a connection',
    empty: {
      title: 'No notifications yet',
      message: 'When a patient books, sends a message or completes a form, you’ll see it here.',
    },
    openErrors: {
      otherAccount: 'This notification is for another account, or was removed.',
      notPermitted: 'You no longer have access to what this notification is about.',
      noConnection: 'Opening this notification needs a connection. It will be in Notifications when you are online.',
    },
    permission: {
      title: 'Know when a patient needs you',
      message: 'Get an alert for bookings, messages and forms. Alerts never show a patient’s name.',
      request: 'Turn on alerts',
      deniedTitle: 'Alerts are off on this phone',
      deniedMessage: 'Everything still reaches your inbox. To get alerts, allow notifications for Sorrel.',
    },
  },
  es: {
    title: 'Notificaciones',
    bellWithUnread: 'Notificaciones, sin leer: {{unreadCount}}',
    kinds: { booking: 'Nueva solicitud de cita', message: 'Nuevo mensaje', form_completed: 'Formulario completado' },
    otherKind: 'Nueva actividad',
    channelName: 'Citas, mensajes y formularios',
    unread: 'Sin leer',
    otherPractice: 'Otra clínica',
    markAllRead: 'Marcar todas como leídas',
    targetUnavailable: 'Ya no está disponible',
    targetNotLoaded: 'Los detalles necesitan conexión',
    empty: {
      title: 'Aún no hay notificaciones',
      message: 'Cuando un paciente pida cita, envíe un mensaje o complete un formulario, lo verás aquí.',
    },
    openErrors: {
      otherAccount: 'Esta notificación es de otra cuenta o se eliminó.',
      notPermitted: 'Ya no tienes acceso al contenido de esta notificación.',
      noConnection: 'Necesitas conexión para abrir esta notificación. Estará en Notificaciones cuando te conectes.',
    },
    permission: {
      title: 'Entérate cuando un paciente te necesite',
      message: 'Recibe avisos de citas, mensajes y formularios. Nunca muestran el nombre del paciente.',
      request: 'Activar avisos',
      deniedTitle: 'Los avisos están desactivados en este teléfono',
      deniedMessage: 'Todo sigue llegando a tu bandeja. Para recibir avisos, permite las notificaciones de Sorrel.',
    },
  },
  pt: {
    title: 'Notificações',
    bellWithUnread: 'Notificações, não lidas: {{unreadCount}}',
    kinds: { booking: 'Novo pedido de agendamento', message: 'Nova mensagem', form_completed: 'Formulário respondido' },
    otherKind: 'Nova atividade',
    channelName: 'Agendamentos, mensagens e formulários',
    unread: 'Não lida',
    otherPractice: 'Outro consultório',
    markAllRead: 'Marcar todas como lidas',
    targetUnavailable: 'Não está mais disponível',
    targetNotLoaded: 'Os detalhes precisam de conexão',
    empty: {
      title: 'Nenhuma notificação ainda',
      message: 'Quando um paciente agendar, enviar uma mensagem ou responder a um formulário, você verá aqui.',
    },
    openErrors: {
      otherAccount: 'Esta notificação é de outra conta ou foi removida.',
      notPermitted: 'Você não tem mais acesso ao conteúdo desta notificação.',
      noConnection:
        'É preciso conexão para abrir esta notificação. Ela estará em Notificações quando você se conectar.',
    },
    permission: {
      title: 'Saiba quando um paciente precisar de você',
      message: 'Receba avisos de agendamentos, mensagens e formulários. Eles nunca mostram o nome do paciente.',
      request: 'Ativar avisos',
      deniedTitle: 'Os avisos estão desativados neste celular',
      deniedMessage:
        'Tudo continua chegando à caixa de entrada. Para receber avisos, permita as notificações do Sorrel.',
    },
  },
});
