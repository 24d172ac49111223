import {createRefusal} from './refusal';

/** Values from `backend/config/.env.<project id>`; see `backend/config/example.env`. */
export type SettingName =
  | 'BACKOFFICE_URL'
  | 'CONTACT_EMAIL'
  | 'EMAIL_CODE_DAILY_LIMIT'
  | 'IMAGE_BASE_URL'
  | 'IOS_BUNDLE_ID'
  | 'MAIL_FROM'
  | 'PASSKEY_ORIGINS'
  | 'PASSKEY_RP_ID'
  | 'PHONE_CODE_DAILY_LIMIT'
  | 'PUSH_RELAY_URL'
  | 'SMS_GATEWAY_TEMPLATE';

/** Values from Secret Manager. A function can read only the secrets that it declares. */
export type SecretName =
  'PUSH_RELAY_SECRET' | 'SIGN_IN_CODE_SECRET' | 'SMTP_URL';

export type EnvironmentVariables = Partial<
  Record<SettingName | SecretName, string>
>;

export interface Configuration {
  getSetting: (name: SettingName) => string | undefined;
  /** Throws `not-configured` when the value is missing. */
  requireSetting: (name: SettingName) => string;
  /** Like `requireSetting`, without trailing slashes, so that a path can be appended. */
  requireBaseUrl: (name: SettingName & `${string}_URL`) => string;
  requireSecret: (name: SecretName) => string;
}

export function createConfiguration(
  variables: EnvironmentVariables,
  declaredSecrets: SecretName[],
): Configuration {
  function requireVariable(name: SettingName | SecretName): string {
    const value = variables[name];
    if (!value) {
      throw createRefusal('not-configured', `${name} is not set`);
    }
    return value;
  }

  return {
    getSetting: name => variables[name] || undefined,
    requireSetting: requireVariable,
    requireBaseUrl: name => requireVariable(name).replace(/\/+$/, ''),
    requireSecret(name) {
      // The emulator exposes every secret to every function; production does not.
      if (!declaredSecrets.includes(name)) {
        throw new Error(
          `the function reads ${name} but does not list it in secrets`,
        );
      }
      return requireVariable(name);
    },
  };
}
