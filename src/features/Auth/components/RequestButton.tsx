import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type ButtonProps} from '@/shared/components/Button';
import {Notice} from '@/shared/components/Notice';
import {styles} from '../styles/SignInForm.styles';
import {describeAuthError} from '../utils/describeAuthError';

/** A button with the reason for its last failure above it. */
export function RequestButton({
  error,
  ...buttonProps
}: ButtonProps & {error: Error | null}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.requestButton}>
      {error && <Notice tone="danger" message={describeAuthError(error, t)} />}
      <Button {...buttonProps} />
    </View>
  );
}
