import {emailField, phoneField} from '@zuckerl/contracts';
import {object, string} from 'yup';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = object({email: emailField.required()});
export const credentialsSchema = emailSchema.shape({
  password: string().required(),
});
export const newCredentialsSchema = emailSchema.shape({
  password: string().required().min(MIN_PASSWORD_LENGTH),
});
export const recipientSchemas = {
  email: object({address: emailField.required()}),
  phone: object({address: phoneField.required()}),
};
