import {object, string} from 'yup';
import {createRefusal} from '../core/refusal';

const credentialSchema = object({id: string().required()}).strict();

/** Checks only `id`; the WebAuthn library validates the other fields. */
export function parseCredential<Credential extends {id: string}>(
  credentialJson: string,
): Credential {
  try {
    return credentialSchema.validateSync(
      JSON.parse(credentialJson),
    ) as Credential;
  } catch {
    throw createRefusal(
      'invalid-passkey',
      'credentialJson must be a PublicKeyCredential in JSON',
    );
  }
}

/** The library throws for most violations, and resolves to `verified: false` for a wrong signature. */
export async function requireVerified<Result extends {verified: boolean}>(
  verification: Promise<Result>,
): Promise<Result & {verified: true}> {
  const result = await verification.catch((error: Error) => {
    throw createRefusal(
      'invalid-passkey',
      `credentialJson was rejected: ${error.message}`,
    );
  });
  if (!result.verified) {
    throw createRefusal(
      'invalid-passkey',
      'credentialJson has an invalid signature',
    );
  }
  return {...result, verified: true};
}
