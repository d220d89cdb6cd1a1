import { AppError, type ErrorReason } from '@sorrel/domain';
import { ArraySchema, ObjectSchema, Schema, ValidationError } from 'yup';

const REASON_PATTERN = /^[a-z_]+$/;

function createFieldError(reason: ErrorReason, path: string): AppError {
  return new AppError(reason, `Request field "${path}" is invalid: ${reason}`, { field: path });
}

/**
 * Rejects wrong types and unknown fields, which yup would coerce or ignore. yup's own `strict` option is not used
 * because it also disables the `trim` and `lowercase` transforms.
 */
function assertExactShape(schema: unknown, value: unknown, path: string): void {
  if (!(schema instanceof Schema) || value === undefined || value === null) return;
  if (!schema.isType(value)) throw createFieldError('invalid_request', path);

  if (schema instanceof ArraySchema) {
    for (const element of value as unknown[]) assertExactShape(schema.innerType, element, `${path}[]`);
  }
  if (schema instanceof ObjectSchema) {
    for (const [name, fieldValue] of Object.entries(value as object)) {
      const fieldPath = path ? `${path}.${name}` : name;
      if (!Object.hasOwn(schema.fields, name)) throw createFieldError('invalid_request', fieldPath);
      assertExactShape(schema.fields[name], fieldValue, fieldPath);
    }
  }
}

/** Returns `data` normalized by `schema`, or throws an `AppError` whose `details.field` names the invalid field. */
export function validateRequest<Request>(schema: Schema<Request>, data: unknown): Request {
  assertExactShape(schema, data, '');
  try {
    return schema.validateSync(data);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const reason = REASON_PATTERN.test(error.message) ? (error.message as ErrorReason) : 'invalid_request';
    throw createFieldError(reason, error.path ?? '');
  }
}
