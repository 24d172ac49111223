import type {Coordinates} from '@zuckerl/contracts';
import {Linking, Platform} from 'react-native';

export async function openDirections({
  lat,
  lng,
  name,
}: Coordinates & {name: string}): Promise<void> {
  // Parentheses delimit the label of a geo URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `geo:0,0?q=${lat},${lng}(${label})`,
  );
}
