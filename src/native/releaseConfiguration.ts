import type {FirebaseOptions} from 'firebase/app';
import type {OperatorLinks} from '@/shared/services/appServices';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(
      `the environment variable ${name} is not set; see example.env`,
    );
  }
  return value;
}

// Expo inlines a variable only where it is spelled out as process.env.NAME.
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_APP_ID',
      process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    ),
  };
}

export function readOperatorLinks(): OperatorLinks {
  return {
    storeUrl: requireVariable(
      'EXPO_PUBLIC_STORE_URL',
      process.env.EXPO_PUBLIC_STORE_URL,
    ),
    imprintUrl: requireVariable(
      'EXPO_PUBLIC_IMPRINT_URL',
      process.env.EXPO_PUBLIC_IMPRINT_URL,
    ),
    privacyUrl: requireVariable(
      'EXPO_PUBLIC_PRIVACY_URL',
      process.env.EXPO_PUBLIC_PRIVACY_URL,
    ),
    termsUrl: requireVariable(
      'EXPO_PUBLIC_TERMS_URL',
      process.env.EXPO_PUBLIC_TERMS_URL,
    ),
  };
}
