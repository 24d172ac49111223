import {Linking, Platform} from 'react-native';
import {openDirections} from '@/native/directions';

describe('openDirections', () => {
  it('opens the platform’s maps app at the destination', async () => {
    await openDirections({lat: 47.07, lng: 15.43, name: 'Süß & Co (Lend)'});

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=47.07,15.43',
        android: 'geo:0,0?q=47.07,15.43(S%C3%BC%C3%9F%20%26%20Co%20Lend)',
      }),
    );
  });
});
