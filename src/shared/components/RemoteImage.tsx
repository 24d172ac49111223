import {brandColors, type OfferCategory} from '@zuckerl/contracts';
import {Image} from 'expo-image';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useIsOffline} from '../api/useIsOffline';
import {CATEGORY_ICONS} from '../res/categoryIcons';
import {styles} from '../styles/RemoteImage.styles';
import {Icon, type IconName} from './Icon';

const FADE_DURATION_MS = 150;

export interface RemoteImageProps {
  url: string | undefined;
  /** Chooses the colour and icon that replace a missing or failed image. */
  category?: OfferCategory;
  /** The replacement icon for content without a category. */
  fallbackIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function RemoteImage({
  url,
  category,
  fallbackIcon = 'image-outline',
  style,
}: RemoteImageProps): ReactElement {
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<{url: string; wasOffline: boolean}>();
  // An image that failed offline is requested again once the app is online.
  const hasFailed =
    failure !== undefined &&
    failure.url === url &&
    (isOffline || !failure.wasOffline);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url && !hasFailed ? (
        <Image
          source={url}
          alt=""
          recyclingKey={url}
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          onError={() => setFailure({url, wasOffline: isOffline})}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View
          style={styles.fallback(
            brandColors.light[category ?? 'primaryStrong'],
          )}>
          <Icon
            name={category ? CATEGORY_ICONS[category] : fallbackIcon}
            size={36}
            color="onPrimary"
          />
        </View>
      )}
    </View>
  );
}
