import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useBackButton} from '@/shared/hooks/useBackButton';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useSession} from '@/shared/session/useSession';
import type {CodeChannel, SentCode} from '../types/signInCode';

export type SignInMode =
  'password' | 'accountCreation' | 'passwordReset' | CodeChannel;
export type SignInStep = SignInMode | 'codeEntry';

interface SignInSteps {
  mode: SignInMode;
  /** Set while the user enters the code that `mode` has sent. */
  sentCode: SentCode | undefined;
  setMode: (mode: SignInMode) => void;
  setSentCode: (sentCode: SentCode) => void;
  showPreviousStep: () => void;
}

/** The steps of the sign-in screen, which closes as soon as the session exists. */
export function useSignInSteps(): SignInSteps {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const {isSignedIn} = useSession();
  const [mode, setMode] = useState<SignInMode>('password');
  const [sentCode, setSentCode] = useState<SentCode>();

  function showPreviousStep(): void {
    if (sentCode) {
      setSentCode(undefined);
    } else {
      setMode('password');
    }
  }

  useBackButton(
    showPreviousStep,
    isFocused && (mode !== 'password' || sentCode !== undefined),
  );

  useEffect(() => {
    if (isSignedIn && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isSignedIn, navigation]);

  return {mode, sentCode, setMode, setSentCode, showPreviousStep};
}
