import type { IconName } from '../Icon';

export const FILE_TYPE_ICONS = {
  pdf: 'file-pdf-box',
  image: 'image-outline',
  unknown: 'paperclip',
} satisfies Record<string, IconName>;

/** `contentType` is null for a file that another product attached. */
export function getFileType(contentType: string | null): keyof typeof FILE_TYPE_ICONS {
  if (contentType === 'application/pdf') return 'pdf';
  return contentType?.startsWith('image/') ? 'image' : 'unknown';
}
