import type {PasskeyGateway} from '@/shared/services/passkeyGateway';

export const passkeyGateway = {} as PasskeyGateway;
