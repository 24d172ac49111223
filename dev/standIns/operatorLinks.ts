import type {OperatorLinks} from '@/shared/services/appServices';

export const operatorLinks: OperatorLinks = {
  storeUrl: 'https://zuckerl.example/app',
  imprintUrl: 'https://zuckerl.example/impressum',
  privacyUrl: 'https://zuckerl.example/datenschutz',
  termsUrl: 'https://zuckerl.example/agb',
};
