import {FUNCTIONS_REGION} from '@zuckerl/contracts';
import type {
  SecretName,
  SettingName,
} from '../../backend/src/core/configuration';
import {DEMO_PROJECT_ID, LOOPBACK_HOST, type Ports} from '../environments';

export function getFunctionsUrl(host: string, ports: Ports): string {
  return `http://${host}:${ports.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function createBackendSettings(
  host: string,
  ports: Ports,
): Record<SettingName, string> {
  return {
    BACKOFFICE_URL: `http://${host}:${ports.backoffice}`,
    CONTACT_EMAIL: 'hallo@zuckerl.test',
    EMAIL_CODE_DAILY_LIMIT: '5000',
    IMAGE_BASE_URL: `${getFunctionsUrl(host, ports)}/getImage`,
    IOS_BUNDLE_ID: 'at.zuckerl.app',
    MAIL_FROM: 'Zuckerl <hallo@zuckerl.test>',
    // WebAuthn rejects an IP address as the relying party.
    PASSKEY_ORIGINS: `http://localhost:${ports.preview}`,
    PASSKEY_RP_ID: 'localhost',
    PHONE_CODE_DAILY_LIMIT: '200',
    PUSH_RELAY_URL: `http://${host}:${ports.standIns}`,
    SMS_GATEWAY_TEMPLATE: '{number}@sms.zuckerl.test',
  };
}

export function createBackendSecrets(ports: Ports): Record<SecretName, string> {
  return {
    PUSH_RELAY_SECRET: 'development-relay-secret',
    SIGN_IN_CODE_SECRET: 'development-sign-in-code-secret',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}?ignoreTLS=true`,
  };
}
