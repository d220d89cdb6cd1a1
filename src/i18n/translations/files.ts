import { defineTranslations } from '../defineTranslations';

export const files = defineTranslations({
  en: {
    sourceTitle: 'Attach a file',
    sourceHint: 'A PDF or an image of up to {{megabytes}} MB.',
    sources: { camera: 'Take a photo', photos: 'Choose from photos', files: 'Choose a file' },
    cameraDenied: 'Sorrel isn’t allowed to use the camera. Turn it on in settings, or choose a photo or a file.',
    types: { pdf: 'PDF', image: 'Image', unknown: 'File' },
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    unreadable: {
      title: 'This file can’t be shown',
      message: 'It may be damaged or protected by a password. Try opening it on the computer.',
    },
  },
  es: {
    sourceTitle: 'Adjuntar un archivo',
    sourceHint: 'Un PDF o una imagen de hasta {{megabytes}} MB.',
    sources: { camera: 'Hacer una foto', photos: 'Elegir de la galería', files: 'Elegir un archivo' },
    cameraDenied: 'Sorrel no tiene permiso para usar la cámara. Actívalo en los ajustes o elige una foto o un archivo.',
    types: { pdf: 'PDF', image: 'Imagen', unknown: 'Archivo' },
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    unreadable: {
      title: 'No se puede mostrar este archivo',
      message: 'Puede estar dañado o protegido con contraseña. Prueba a abrirlo en el ordenador.',
    },
  },
  pt: {
    sourceTitle: 'Anexar um arquivo',
    sourceHint: 'Um PDF ou uma imagem de até {{megabytes}} MB.',
    sources: { camera: 'Tirar uma foto', photos: 'Escolher da galeria', files: 'Escolher um arquivo' },
    cameraDenied: 'O Sorrel não tem permissão para usar a câmera. Ative nos ajustes ou escolha uma foto ou um arquivo.',
    types: { pdf: 'PDF', image: 'Imagem', unknown: 'Arquivo' },
    zoomIn: 'Ampliar',
    zoomOut: 'Reduzir',
    unreadable: {
      title: 'Não é possível mostrar este arquivo',
      message: 'Ele pode estar danificado ou protegido por senha. Tente abrir no computador.',
    },
  },
});
