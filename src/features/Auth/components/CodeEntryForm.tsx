import {signInCodeField} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {useCodeVerification} from '../hooks/useCodeVerification';
import {describeAuthError} from '../utils/describeAuthError';
import {CodeField} from './CodeField';
import {CodeResendButton, type SentCodeProps} from './CodeResendButton';

export function CodeEntryForm({
  sentCode,
  onCodeSent,
}: SentCodeProps): ReactElement {
  const {t} = useTranslation();
  const {code, changeCode, submitCode, isPending, error} =
    useCodeVerification(sentCode);

  return (
    <>
      <View accessible>
        <AppText color="textSecondary">{t('auth.code.sentTo')}</AppText>
        <AppText variant="bodyStrong">{sentCode.address}</AppText>
      </View>
      <CodeField
        code={code}
        onChangeText={changeCode}
        errorMessage={error ? describeAuthError(error, t) : undefined}
      />
      <Button
        label={t('common.signIn')}
        isDisabled={!signInCodeField.isValidSync(code)}
        isLoading={isPending}
        onPress={submitCode}
      />
      <CodeResendButton sentCode={sentCode} onCodeSent={onCodeSent} />
    </>
  );
}
