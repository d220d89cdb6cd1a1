import type { StackScreenProps } from '@react-navigation/stack';
import type { Instant } from '@sorrel/domain';

export type SignInRouteParams = {
  /** `expiredEmail` is set when the previous session expired. */
  SignIn: { expiredEmail: string | null };
  /** `resendAt` is the time from which another code can be requested. */
  CodeEntry: { email: string; resendAt: Instant };
  ForgotPassword: { email: string };
};

export type SignInScreenProps<Name extends keyof SignInRouteParams> = StackScreenProps<SignInRouteParams, Name>;
