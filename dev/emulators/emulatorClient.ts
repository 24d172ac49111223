import {
  createApiClient,
  type ApiClient,
  type RefusalDetails,
  type StaffRole,
} from '@zuckerl/contracts';
import {DEMO_PROJECT_ID, type Ports} from '../environments';
import {getFunctionsUrl} from './backendVariables';

export interface AccountOptions {
  email: string;
  password: string;
  emailVerified?: boolean;
  role?: StaffRole;
  partnerId?: string;
}

/** An account together with a client that calls as that account. */
export interface EmulatorAccount extends ApiClient {
  userId: string;
  email: string;
  password: string;
  idToken: string;
  refreshToken: string;
}

export interface EmulatorClient {
  guest: ApiClient;
  createAccount: (options: AccountOptions) => Promise<EmulatorAccount>;
  signIn: (email: string, password: string) => Promise<EmulatorAccount>;
}

interface AuthResponse {
  localId: string;
  idToken: string;
  refreshToken: string;
}

function postJson(
  url: string,
  body: unknown,
  bearerToken?: string,
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(bearerToken && {Authorization: `Bearer ${bearerToken}`}),
    },
    body: JSON.stringify(body),
  });
}

/** Talks to the emulators over HTTP as any number of accounts, which the Firebase SDK cannot. */
export function createEmulatorClient(
  host: string,
  ports: Ports,
): EmulatorClient {
  function createCaller(idToken?: string): ApiClient {
    return createApiClient(async (name, data) => {
      const response = await postJson(
        `${getFunctionsUrl(host, ports)}/${name}`,
        {data},
        idToken,
      );
      const {result, error} = (await response.json()) as {
        result?: unknown;
        error?: {message: string; details?: RefusalDetails};
      };
      if (error) {
        throw Object.assign(new Error(error.message), {details: error.details});
      }
      return {data: result};
    });
  }

  async function callAuthApi(
    method: string,
    body: object,
  ): Promise<AuthResponse> {
    // The Auth emulator treats the bearer token "owner" as the project's administrator.
    const response = await postJson(
      `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/${method}?key=demo`,
      body,
      'owner',
    );
    if (!response.ok) {
      throw new Error(`${method} failed: ${await response.text()}`);
    }
    return (await response.json()) as AuthResponse;
  }

  async function signIn(
    email: string,
    password: string,
  ): Promise<EmulatorAccount> {
    const {localId, idToken, refreshToken} = await callAuthApi(
      'accounts:signInWithPassword',
      {email, password, returnSecureToken: true},
    );
    return {
      ...createCaller(idToken),
      userId: localId,
      email,
      password,
      idToken,
      refreshToken,
    };
  }

  async function createAccount({
    email,
    password,
    emailVerified = true,
    role,
    partnerId,
  }: AccountOptions): Promise<EmulatorAccount> {
    const {localId} = await callAuthApi(
      `projects/${DEMO_PROJECT_ID}/accounts`,
      {email, password, emailVerified},
    );
    if (role) {
      await callAuthApi(`projects/${DEMO_PROJECT_ID}/accounts:update`, {
        localId,
        customAttributes: JSON.stringify({role, partnerId}),
      });
    }
    return signIn(email, password);
  }

  return {guest: createCaller(), createAccount, signIn};
}
