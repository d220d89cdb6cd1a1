import type { ErrorReason, Language } from '@sorrel/domain';
import { chatErrors } from './chat';
import { clinicalFileErrors } from './clinicalFile';
import { commonErrors } from './common';
import { communityErrors } from './community';
import { consultationsErrors } from './consultations';
import { mediaErrors } from './media';
import { patientsErrors } from './patients';
import { scheduleErrors } from './schedule';
import { signInErrors } from './signIn';

function mergeErrors(language: Language): Record<ErrorReason, string> {
  return {
    ...commonErrors[language],
    ...signInErrors[language],
    ...scheduleErrors[language],
    ...patientsErrors[language],
    ...clinicalFileErrors[language],
    ...mediaErrors[language],
    ...consultationsErrors[language],
    ...chatErrors[language],
    ...communityErrors[language],
  };
}

export const errors = { en: mergeErrors('en'), es: mergeErrors('es'), pt: mergeErrors('pt') };
