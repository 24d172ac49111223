import {renderBackoffice} from './renderBackoffice';
import {createFirebaseServices} from './shared/api/firebaseServices';

function getRequiredVariable(name: string): string {
  const value: unknown = import.meta.env[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(
      `the environment variable ${name} was not set at build time; see backoffice/example.env`,
    );
  }
  return value;
}

renderBackoffice(
  createFirebaseServices({
    apiKey: getRequiredVariable('VITE_FIREBASE_API_KEY'),
    projectId: getRequiredVariable('VITE_FIREBASE_PROJECT_ID'),
  }),
);
