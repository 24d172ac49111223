import type {useFormik} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {IconButton} from '@/shared/components/IconButton';
import {TextField, type TextFieldProps} from '@/shared/components/TextField';
import {bindTextField} from '@/shared/utils/bindTextField';
import {AddressField} from './AddressField';

interface CredentialFieldsProps {
  form: ReturnType<typeof useFormik<{email: string; password: string}>>;
  onAddressChange: (address: string) => void;
  onSubmit: () => void;
  passwordProps: Partial<TextFieldProps>;
}

export function CredentialFields({
  form,
  onAddressChange,
  onSubmit,
  passwordProps,
}: CredentialFieldsProps): ReactElement {
  const {t} = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <>
      <AddressField
        {...bindTextField(form, 'email')}
        onAddressChange={onAddressChange}
        // iOS offers stored passwords for a field of this type.
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        {...bindTextField(form, 'password')}
        ref={passwordInput}
        label={t('auth.password')}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        inputAccessory={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword',
            )}
            size={28}
            color="textSecondary"
            background={null}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        {...passwordProps}
      />
    </>
  );
}
