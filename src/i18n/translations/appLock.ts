import { defineTranslations } from '../defineTranslations';

export const appLock = defineTranslations({
  en: {
    heading: 'Sorrel is locked',
    message: 'Use your face, fingerprint or phone passcode to continue where you left off.',
    unlock: 'Unlock',
    unlockPrompt: 'Unlock Sorrel',
    disablePrompt: 'Turn off the app lock',
    failed: 'Your phone couldn’t confirm it’s you. Try again.',
    setting: 'App lock',
    description: 'At launch and after {{minuteCount}} minutes away',
    unavailable: 'Set a passcode on this phone to use it',
  },
  es: {
    heading: 'Sorrel está bloqueado',
    message: 'Usa tu cara, tu huella o el código del teléfono para seguir donde lo dejaste.',
    unlock: 'Desbloquear',
    unlockPrompt: 'Desbloquear Sorrel',
    disablePrompt: 'Desactivar el bloqueo de la app',
    failed: 'El teléfono no pudo confirmar que eres tú. Inténtalo de nuevo.',
    setting: 'Bloqueo de la app',
    description: 'Al abrirla y tras {{minuteCount}} minutos fuera',
    unavailable: 'Configura un código en este teléfono para usarlo',
  },
  pt: {
    heading: 'O Sorrel está bloqueado',
    message: 'Use seu rosto, sua digital ou a senha do celular para continuar de onde parou.',
    unlock: 'Desbloquear',
    unlockPrompt: 'Desbloquear o Sorrel',
    disablePrompt: 'Desativar o bloqueio do app',
    failed: 'O celular não conseguiu confirmar que é você. Tente de novo.',
    setting: 'Bloqueio do app',
    description: 'Ao abrir e após {{minuteCount}} minutos fora',
    unavailable: 'Defina uma senha neste celular para usar',
  },
});
