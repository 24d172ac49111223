import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {issueCode, type IssuedCode} from '../../support/redemptionCodes';
import {renderApp, type RunningApp} from '../../support/renderApp';

/** Starts the app on a new code's ticket and waits until the phone has stored that code. */
export async function openActiveTicket(): Promise<
  IssuedCode & {app: RunningApp}
> {
  const issuedCode = await issueCode();
  const {account, redemption} = issuedCode;
  const app = await renderApp({path: `redemptions/${redemption.id}`, account});
  await screen.findByRole('img', {name: 'QR code'});
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('zuckerl:issuedCodes')).toContain(
      redemption.code,
    ),
  );
  return {...issuedCode, app};
}
