import {readFirebaseOptions} from '@/native/releaseConfiguration';

describe('readFirebaseOptions', () => {
  it('names the missing variable', () => {
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = '';

    expect(readFirebaseOptions).toThrow(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set',
    );
  });
});
