import {emailField, LIMITS, phoneField} from '@zuckerl/contracts';
import {object, string} from 'yup';

export const emailSchema = object({email: emailField.required()});
export const credentialsSchema = emailSchema.shape({
  password: string().required(),
});
export const newCredentialsSchema = emailSchema.shape({
  password: string().required().min(LIMITS.minPasswordLength),
});
export const recipientSchemas = {
  email: object({address: emailField.required()}),
  phone: object({address: phoneField.required()}),
};
