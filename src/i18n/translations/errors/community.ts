import type { CommunityErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const communityErrors = defineTranslations<Record<CommunityErrorReason, string>>({
  en: {
    post_too_long: 'A post can have up to {{postLength, number}} characters.',
    post_deleted: 'This post has been deleted.',
  },
  es: {
    post_too_long: 'Una publicación puede tener hasta {{postLength, number}} caracteres.',
    post_deleted: 'Esta publicación se ha eliminado.',
  },
  pt: {
    post_too_long: 'Uma publicação pode ter até {{postLength, number}} caracteres.',
    post_deleted: 'Esta publicação foi excluída.',
  },
});
