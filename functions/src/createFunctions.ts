import type { CallableName, CallableRequest, CallableResponse } from '@sorrel/domain';
import { createChatFunctions } from './chat';
import { createClinicalFileFunctions } from './clinicalFile';
import { createCommunityFunctions } from './community';
import { createConsultationsFunctions } from './consultations';
import { createMediaFunctions } from './media';
import { createMembersFunctions } from './members';
import { createNotificationsFunctions } from './notifications';
import { createPatientsFunctions } from './patients';
import { createPaymentsFunctions } from './payments';
import { createReportsFunctions } from './reports';
import { createScheduleFunctions } from './schedule';
import { createSignInFunctions } from './signIn';
import type { ServerContext } from './core/context';
import type { Callable } from './core/defineCallable';

type CallableImplementations = { [Name in CallableName]: Callable<CallableRequest<Name>, CallableResponse<Name>> };

/** Returns every callable, trigger and HTTPS function, keyed by its deployed name. */
export function createFunctions(context: ServerContext) {
  return {
    ...createSignInFunctions(context),
    ...createMembersFunctions(context),
    ...createScheduleFunctions(context),
    ...createPatientsFunctions(context),
    ...createClinicalFileFunctions(context),
    ...createMediaFunctions(context),
    ...createConsultationsFunctions(context),
    ...createChatFunctions(context),
    ...createNotificationsFunctions(context),
    ...createPaymentsFunctions(context),
    ...createCommunityFunctions(context),
    ...createReportsFunctions(context),
  } satisfies CallableImplementations;
}
