import {
  generateKeyPairSync,
  hash,
  randomBytes,
  sign,
  type KeyObject,
} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';

export const RP_ID = 'zuckerl.invalid';
export const WEB_ORIGIN = `https://${RP_ID}`;

const FLAGS = {userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40};

export interface CeremonyOverrides {
  origin?: string;
  rpId?: string;
  signatureCount?: number;
  isUserVerified?: boolean;
}

/** Each function maps the server's `optionsJson` to a `credentialJson`. */
export interface Authenticator {
  credentialId: Buffer;
  createCredential: (
    optionsJson: string,
    overrides?: CeremonyOverrides,
  ) => string;
  createAssertion: (
    optionsJson: string,
    overrides?: CeremonyOverrides,
  ) => string;
}

function encodeClientData(
  type: string,
  optionsJson: string,
  {origin = WEB_ORIGIN}: CeremonyOverrides,
): Buffer {
  const {challenge} = JSON.parse(optionsJson) as {challenge: string};
  return Buffer.from(JSON.stringify({type, challenge, origin}));
}

function encodeAuthenticatorData(
  {rpId = RP_ID, signatureCount = 0, isUserVerified = true}: CeremonyOverrides,
  attestedCredential: Buffer = Buffer.alloc(0),
): Buffer {
  const flags =
    FLAGS.userPresent |
    (isUserVerified ? FLAGS.userVerified : 0) |
    (attestedCredential.length > 0 ? FLAGS.attestedCredential : 0);
  const countBytes = Buffer.alloc(4);
  countBytes.writeUInt32BE(signatureCount);
  return Buffer.concat([
    hash('sha256', rpId, 'buffer'),
    Buffer.of(flags),
    countBytes,
    attestedCredential,
  ]);
}

function encodeAttestedCredential(
  credentialId: Buffer,
  publicKey: KeyObject,
): Buffer {
  const {x = '', y = ''} = publicKey.export({format: 'jwk'});
  // The COSE labels of the key type (EC2), the algorithm (ES256), the curve (P-256), x and y.
  const coseKey = new Map<number, number | Uint8Array>([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, new Uint8Array(Buffer.from(x, 'base64url'))],
    [-3, new Uint8Array(Buffer.from(y, 'base64url'))],
  ]);
  const aaguid = Buffer.alloc(16);
  return Buffer.concat([
    aaguid,
    Buffer.of(0, credentialId.length),
    credentialId,
    isoCBOR.encode(coseKey),
  ]);
}

function serializeCredential(
  credentialId: Buffer,
  response: Record<string, Uint8Array>,
): string {
  const id = credentialId.toString('base64url');
  return JSON.stringify({
    id,
    rawId: id,
    type: 'public-key',
    clientExtensionResults: {},
    response: Object.fromEntries(
      Object.entries(response).map(([name, bytes]) => [
        name,
        Buffer.from(bytes).toString('base64url'),
      ]),
    ),
  });
}

/** Creates a WebAuthn authenticator that holds one ES256 credential. */
export function createAuthenticator(
  credentialId: Buffer = randomBytes(16),
): Authenticator {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  return {
    credentialId,
    createCredential(optionsJson, overrides = {}) {
      const authenticatorData = encodeAuthenticatorData(
        overrides,
        encodeAttestedCredential(credentialId, publicKey),
      );
      const attestation = new Map<string, Parameters<typeof isoCBOR.encode>[0]>(
        [
          ['fmt', 'none'],
          ['attStmt', new Map()],
          ['authData', new Uint8Array(authenticatorData)],
        ],
      );
      return serializeCredential(credentialId, {
        clientDataJSON: encodeClientData(
          'webauthn.create',
          optionsJson,
          overrides,
        ),
        attestationObject: isoCBOR.encode(attestation),
      });
    },
    createAssertion(optionsJson, overrides = {}) {
      const clientDataJSON = encodeClientData(
        'webauthn.get',
        optionsJson,
        overrides,
      );
      const authenticatorData = encodeAuthenticatorData(overrides);
      const signedData = Buffer.concat([
        authenticatorData,
        hash('sha256', clientDataJSON, 'buffer'),
      ]);
      return serializeCredential(credentialId, {
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signedData, privateKey),
      });
    },
  };
}
