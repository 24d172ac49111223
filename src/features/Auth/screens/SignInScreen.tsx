import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {BrandScrollScreen} from '@/shared/components/BrandScrollScreen';
import {OfflineBanner} from '@/shared/components/OfflineBanner';
import {useContentInsets} from '@/shared/hooks/useContentInsets';
import {AccountCreationForm} from '../components/AccountCreationForm';
import {CodeEntryForm} from '../components/CodeEntryForm';
import {CodeRequestForm} from '../components/CodeRequestForm';
import {PasswordResetForm} from '../components/PasswordResetForm';
import {PasswordSignInForm} from '../components/PasswordSignInForm';
import {SignInAlternatives} from '../components/SignInAlternatives';
import {SignInHeader} from '../components/SignInHeader';
import {useSignInSteps} from '../hooks/useSignInSteps';
import {styles} from '../styles/SignInForm.styles';

export function SignInScreen(): ReactElement {
  const insets = useContentInsets();
  const {mode, sentCode, setMode, setSentCode, showPreviousStep} =
    useSignInSteps();
  const [email, setEmail] = useState('');
  const [phone, setPhone] = useState('');
  const emailDraft = {initialAddress: email, onAddressChange: setEmail};
  const phoneDraft = {initialAddress: phone, onAddressChange: setPhone};
  const step = sentCode ? 'codeEntry' : mode;

  function renderForm(): ReactElement {
    if (sentCode) {
      return (
        <CodeEntryForm
          key={sentCode.resendTime}
          sentCode={sentCode}
          onCodeSent={setSentCode}
        />
      );
    }
    switch (mode) {
      case 'password':
        return (
          <>
            <PasswordSignInForm
              {...emailDraft}
              onForgotPassword={() => setMode('passwordReset')}
            />
            <SignInAlternatives onModeSelect={setMode} />
          </>
        );
      case 'accountCreation':
        return <AccountCreationForm {...emailDraft} />;
      case 'passwordReset':
        return <PasswordResetForm {...emailDraft} onDone={showPreviousStep} />;
      case 'email':
        return (
          <CodeRequestForm
            {...emailDraft}
            channel="email"
            onCodeSent={setSentCode}
          />
        );
      case 'phone':
        return (
          <CodeRequestForm
            {...phoneDraft}
            channel="phone"
            onCodeSent={setSentCode}
          />
        );
    }
  }

  return (
    <BrandScrollScreen background="surface">
      <SignInHeader step={step} onBack={showPreviousStep} />
      <View style={styles.content(insets.bottom)}>
        <OfflineBanner updatedAt={0} />
        {renderForm()}
      </View>
    </BrandScrollScreen>
  );
}
