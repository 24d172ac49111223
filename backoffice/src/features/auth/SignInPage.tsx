import {useState, type ReactElement} from 'react';
import {PasswordResetForm} from './PasswordResetForm';
import {SignInForm} from './SignInForm';

export function SignInPage(): ReactElement {
  const [{step, email}, setState] = useState({step: 'sign-in', email: ''});

  return step === 'sign-in' ? (
    <SignInForm
      initialEmail={email}
      onForgotPassword={enteredEmail =>
        setState({step: 'reset', email: enteredEmail})
      }
    />
  ) : (
    <PasswordResetForm
      initialEmail={email}
      onBack={enteredEmail => setState({step: 'sign-in', email: enteredEmail})}
    />
  );
}
