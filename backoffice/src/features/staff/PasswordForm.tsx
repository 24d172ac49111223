import {LIMITS} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object, ref, string, type InferType} from 'yup';
import {FormTextField} from '../../shared/forms/FormTextField';
import {PublicForm} from '../../shared/forms/PublicForm';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {useMessages} from '../../shared/i18n/useMessages';

const passwordSchema = object({
  password: string().min(LIMITS.minPasswordLength).required(),
  repeatedPassword: string()
    .oneOf([ref('password')])
    .required(),
});

interface PasswordFormProps {
  email: string;
  isPending: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({
  email,
  isPending,
  onSubmit,
}: PasswordFormProps): ReactElement {
  const translate = useMessages();
  const form = useForm<InferType<typeof passwordSchema>>({
    defaultValues: {password: '', repeatedPassword: ''},
    resolver: useSchemaResolver(passwordSchema),
  });

  return (
    <PublicForm
      form={form}
      submitLabel={translate('staff.password.save')}
      isPending={isPending}
      onSubmit={({password}) => onSubmit(password)}>
      {/* Tells a password manager which account the password belongs to. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <FormTextField
        name="password"
        type="password"
        autoFocus
        autoComplete="new-password"
        label={translate('staff.password.label')}
        helperText={translate('fieldRules.minLength', {
          limit: LIMITS.minPasswordLength,
        })}
      />
      <FormTextField
        name="repeatedPassword"
        type="password"
        autoComplete="new-password"
        label={translate('staff.password.repeat')}
        ruleMessages={{oneOf: translate('staff.password.mismatch')}}
      />
    </PublicForm>
  );
}
