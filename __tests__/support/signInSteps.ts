import {screen} from '@testing-library/react-native';
import {listMails} from './inbox';
import {pressControl, renderApp, typeText, type RunningApp} from './renderApp';

/** Opens the sign-in screen over a guest's Profile, which shows the user's address after a sign-in. */
export async function openSignIn(
  options: Parameters<typeof renderApp>[0] = {},
): Promise<RunningApp> {
  const app = await renderApp({path: 'profile', ...options});
  await pressControl('Sign in');
  return app;
}

export async function submitCredentials(
  {email, password}: {email: string; password: string},
  buttonName = 'Sign in',
): Promise<void> {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressControl(buttonName);
}

/** Waits for the code field, then returns the newest code that was mailed to `mailAddress`. */
export async function readSignInCode(mailAddress: string): Promise<string> {
  await screen.findByLabelText('6-digit code');
  const code = (await listMails(mailAddress))
    .at(-1)
    ?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`the inbox holds no code for ${mailAddress}`);
  }
  return code;
}

export async function requestEmailCode(email: string): Promise<void> {
  await pressControl('Email me a code');
  await typeText('Email', email);
  await pressControl('Send code');
}
