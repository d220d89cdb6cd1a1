import { requestCodeSchema, verifyCodeSchema } from '@sorrel/domain';
import type { ServerContext } from '../core/context';
import { definePublicCallable } from '../core/defineCallable';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export function createSignInFunctions(context: ServerContext) {
  return {
    requestCode: definePublicCallable(context, requestCodeSchema, requestCode, {
      secrets: ['SIGNING_KEY', 'SMTP_URL'],
    }),
    verifyCode: definePublicCallable(context, verifyCodeSchema, verifyCode, { secrets: ['SIGNING_KEY'] }),
  };
}
