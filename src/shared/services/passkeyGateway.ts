/** Options and credentials are WebAuthn JSON. A cancelled prompt resolves to null. */
export interface PasskeyGateway {
  isSupported: () => boolean;
  createCredential: (optionsJson: string) => Promise<string | null>;
  getCredential: (optionsJson: string) => Promise<string | null>;
}
