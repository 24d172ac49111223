import {emailField} from '@zuckerl/contracts';
import {object, string, type InferType} from 'yup';

export const credentialsSchema = object({
  email: emailField.required(),
  password: string().required(),
});

export type Credentials = InferType<typeof credentialsSchema>;
