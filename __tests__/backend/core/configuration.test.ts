import {createConfiguration} from '../../../backend/src/core/configuration';

describe('createConfiguration', () => {
  it('names a setting that is empty', () => {
    const configuration = createConfiguration({MAIL_FROM: ''}, []);

    expect(() => configuration.requireSetting('MAIL_FROM')).toThrow(
      'MAIL_FROM is not set',
    );
  });

  it('removes the trailing slash of a base URL', () => {
    const configuration = createConfiguration(
      {BACKOFFICE_URL: 'https://office.invalid/'},
      [],
    );

    expect(configuration.requireBaseUrl('BACKOFFICE_URL')).toBe(
      'https://office.invalid',
    );
  });

  it('withholds a secret that the function does not declare', () => {
    const configuration = createConfiguration({SIGN_IN_CODE_SECRET: 'secret'}, [
      'SMTP_URL',
    ]);

    expect(() => configuration.requireSecret('SIGN_IN_CODE_SECRET')).toThrow(
      'does not list it in secrets',
    );
  });
});
