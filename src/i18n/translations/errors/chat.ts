import type { ChatErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const chatErrors = defineTranslations<Record<ChatErrorReason, string>>({
  en: {
    message_too_long: 'A message can have up to {{messageLength, number}} characters. Shorten it or send it in parts.',
    group_empty: 'A group needs at least one patient.',
    group_too_large: 'A group can have up to {{groupMemberCount, number}} patients.',
    group_staff_out_of_scope:
      'A colleague in this group can only see their own patients. Add only patients assigned to them.',
  },
  es: {
    message_too_long:
      'Un mensaje puede tener hasta {{messageLength, number}} caracteres. Acórtalo o envíalo por partes.',
    group_empty: 'Un grupo necesita al menos un paciente.',
    group_too_large: 'Un grupo puede tener hasta {{groupMemberCount, number}} pacientes.',
    group_staff_out_of_scope:
      'Un colega de este grupo solo puede ver a sus propios pacientes. Añade solo pacientes que tenga asignados.',
  },
  pt: {
    message_too_long: 'Uma mensagem pode ter até {{messageLength, number}} caracteres. Encurte-a ou envie em partes.',
    group_empty: 'Um grupo precisa de pelo menos um paciente.',
    group_too_large: 'Um grupo pode ter até {{groupMemberCount, number}} pacientes.',
    group_staff_out_of_scope:
      'Um colega deste grupo só pode ver os próprios pacientes. Adicione apenas pacientes atribuídos a ele.',
  },
});
