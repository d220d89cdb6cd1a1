import { LIMITS, type MediaErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

const MAX_FILE_MEGABYTES = LIMITS.fileSizeBytes / 1024 ** 2;
const MAX_CLIP_MINUTES = LIMITS.clipDurationSeconds / 60;

export const mediaErrors = defineTranslations<Record<MediaErrorReason, string>>({
  en: {
    file_empty: 'This file is empty. Choose another one.',
    file_too_large: `Choose a file of ${MAX_FILE_MEGABYTES} MB or less.`,
    file_type_unsupported: 'Choose a PDF or an image (JPEG, PNG, HEIC, WebP or GIF).',
    clip_type_unsupported: 'This recording can’t be read as audio. Record it again.',
    clip_too_long: `A clip can last up to ${MAX_CLIP_MINUTES} minutes.`,
    upload_incomplete: 'The file hasn’t finished uploading. Try again.',
    media_in_use: 'This file is part of a saved record or a sent message, so it can’t be removed.',
  },
  es: {
    file_empty: 'Este archivo está vacío. Elige otro.',
    file_too_large: `Elige un archivo de ${MAX_FILE_MEGABYTES} MB como máximo.`,
    file_type_unsupported: 'Elige un PDF o una imagen (JPEG, PNG, HEIC, WebP o GIF).',
    clip_type_unsupported: 'Esta grabación no se puede leer como audio. Grábala de nuevo.',
    clip_too_long: `Un audio puede durar hasta ${MAX_CLIP_MINUTES} minutos.`,
    upload_incomplete: 'El archivo no ha terminado de subirse. Inténtalo de nuevo.',
    media_in_use: 'Este archivo forma parte de un registro guardado o de un mensaje enviado y no se puede eliminar.',
  },
  pt: {
    file_empty: 'Este arquivo está vazio. Escolha outro.',
    file_too_large: `Escolha um arquivo de no máximo ${MAX_FILE_MEGABYTES} MB.`,
    file_type_unsupported: 'Escolha um PDF ou uma imagem (JPEG, PNG, HEIC, WebP ou GIF).',
    clip_type_unsupported: 'Não foi possível ler esta gravação como áudio. Grave de novo.',
    clip_too_long: `Um áudio pode durar até ${MAX_CLIP_MINUTES} minutos.`,
    upload_incomplete: 'O envio do arquivo não terminou. Tente de novo.',
    media_in_use: 'Este arquivo faz parte de um registro salvo ou de uma mensagem enviada e não pode ser removido.',
  },
});
