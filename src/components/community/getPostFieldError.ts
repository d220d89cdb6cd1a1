import { threadFormSchema } from '@sorrel/domain';
import { ValidationError } from 'yup';

/** Returns the error reason of `text` as the value of `fieldName`, or undefined when it is valid. */
export function getPostFieldError(fieldName: 'title' | 'body', text: string): string | undefined {
  try {
    threadFormSchema.validateSyncAt(fieldName, { [fieldName]: text });
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
