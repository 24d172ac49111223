const PASSWORD = 'zuckerl-dev-password';

/** The accounts that the demo content creates in the Auth emulator. */
export const TEST_LOGINS = {
  user: {email: 'lena@zuckerl.test', password: PASSWORD},
  editor: {email: 'editor@zuckerl.test', password: PASSWORD},
  partner: {email: 'partner@zuckerl.test', password: PASSWORD},
};
