import {convertToFieldIssue} from '@zuckerl/contracts';
import {ValidationError, type AnySchema, type InferType} from 'yup';
import {createRefusal} from './refusal';

/** Validates `input` and drops unknown fields, or throws `invalid-request` naming the field. */
export function parseInput<InputSchema extends AnySchema>(
  schema: InputSchema,
  input: unknown,
): InferType<InputSchema> {
  try {
    return schema.validateSync(input, {stripUnknown: true}) as unknown;
  } catch (error) {
    if (!ValidationError.isError(error)) {
      // Yup's casts throw a TypeError for a value such as {"toString": 1}.
      throw createRefusal(
        'invalid-request',
        "the request has a key or value that cannot be cast to the callable's schema",
      );
    }
    throw createRefusal(
      'invalid-request',
      error.message,
      convertToFieldIssue(error),
    );
  }
}
