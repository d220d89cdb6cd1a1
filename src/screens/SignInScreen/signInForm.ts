import { yupResolver } from '@hookform/resolvers/yup';
import { passwordSignInFormSchema } from '@sorrel/domain';
import type { Resolver } from 'react-hook-form';
import { string, type InferType } from 'yup';

const passwordMethodSchema = passwordSignInFormSchema.shape({ method: string<'password' | 'code'>().required() });
const codeMethodSchema = passwordMethodSchema.shape({ password: string().defined() });

export type SignInValues = InferType<typeof passwordMethodSchema>;

/** Requires the password only when `method`, which the pressed button sets, is `password`. */
export const validateSignInForm: Resolver<SignInValues> = (values, context, options) =>
  yupResolver(values.method === 'code' ? codeMethodSchema : passwordMethodSchema)(values, context, options);
