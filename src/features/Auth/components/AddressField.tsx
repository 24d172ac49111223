import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '@/shared/components/TextField';
import type {CodeChannel} from '../types/signInCode';

/** Lets the screen keep a typed address while its forms replace each other. */
export interface AddressDraftProps {
  initialAddress: string;
  onAddressChange: (address: string) => void;
}

interface AddressFieldProps
  extends
    Omit<TextFieldProps, 'label'>,
    Pick<AddressDraftProps, 'onAddressChange'> {
  channel?: CodeChannel;
}

/** The field for an email address or a phone number. */
export function AddressField({
  channel = 'email',
  onAddressChange,
  onChangeText,
  ...fieldProps
}: AddressFieldProps): ReactElement {
  const {t} = useTranslation();
  const inputType = channel === 'email' ? 'email' : 'tel';

  return (
    <TextField
      label={t(`auth.${channel}`)}
      placeholder={t(`auth.${channel}Placeholder`)}
      inputMode={inputType}
      autoComplete={inputType}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={text => {
        onChangeText?.(text);
        onAddressChange(text);
      }}
      {...fieldProps}
    />
  );
}
