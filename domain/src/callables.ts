import type { ChatCallables } from './chat';
import type { ClinicalFileCallables } from './clinicalFile';
import type { CommunityCallables } from './community';
import type { ConsultationsCallables } from './consultations';
import type { MediaCallables } from './media';
import type { PatientsCallables } from './patients';
import type { ReportsCallables } from './reports';
import type { ScheduleCallables } from './schedule';
import type { SignInCallables } from './signIn';

/** Every callable's signature, by function name. The app and the server are both typed against it. */
type Callables = SignInCallables &
  ScheduleCallables &
  PatientsCallables &
  ClinicalFileCallables &
  MediaCallables &
  ConsultationsCallables &
  ChatCallables &
  CommunityCallables &
  ReportsCallables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Parameters<Callables[Name]>[0];
export type CallableResponse<Name extends CallableName> = ReturnType<Callables[Name]>;
