import { LIMITS } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from '../TextField';
import { getPostFieldError } from './getPostFieldError';

interface PostFieldProps extends Omit<TextFieldProps, 'error' | 'labelAccessory'> {
  name: 'title' | 'body';
  value: string;
  /** True also reports a blank value. A value over the limit is always reported. */
  isSubmitted?: boolean;
}

/** A validated field of a composer. The body also shows its character count. */
export const PostField = memo(function PostField({ name, isSubmitted, ...fieldProps }: PostFieldProps) {
  const { t } = useTranslation('community');
  const translateError = useErrorTranslator();
  const { length } = fieldProps.value.trim();
  const errorReason = isSubmitted || length > 0 ? getPostFieldError(name, fieldProps.value) : undefined;

  return (
    <TextField
      {...fieldProps}
      error={errorReason && translateError(errorReason)}
      labelAccessory={
        name === 'body' && (
          <AppText variant="caption" color={length > LIMITS.postLength ? 'danger' : undefined}>
            {t('composer.characterCount', { length, limit: LIMITS.postLength })}
          </AppText>
        )
      }
    />
  );
});
