type PasskeyFailureReason = 'no-credential' | 'already-registered' | 'unknown';

export class PasskeyFailure extends Error {
  readonly reason: PasskeyFailureReason;

  constructor(reason: PasskeyFailureReason) {
    super(`the passkey prompt failed: ${reason}`);
    this.name = 'PasskeyFailure';
    this.reason = reason;
  }
}

/**
 * Options and credentials are WebAuthn JSON. A cancelled prompt resolves to null; a failed one
 * rejects with a `PasskeyFailure`.
 */
export interface PasskeyGateway {
  isSupported: () => boolean;
  createCredential: (optionsJson: string) => Promise<string | null>;
  getCredential: (optionsJson: string) => Promise<string | null>;
}
