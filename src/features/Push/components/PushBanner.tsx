import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {FadeInUp, FadeOutUp} from 'react-native-reanimated';
import {AppText} from '@/shared/components/AppText';
import {Icon} from '@/shared/components/Icon';
import {IconButton} from '@/shared/components/IconButton';
import {Illustration} from '@/shared/components/Illustration';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {Stripes} from '@/shared/components/Stripes';
import {useAnnouncement} from '@/shared/hooks/useAnnouncement';
import {useContentInsets} from '@/shared/hooks/useContentInsets';
import type {ReceivedPush} from '../hooks/usePushMessages';
import {styles} from '../styles/PushBanner.styles';

const ILLUSTRATION_NAMES = {offers: 'ticket', contests: 'trophy'} as const;

interface PushBannerProps {
  push: ReceivedPush;
  onOpen: () => void;
  onDismiss: () => void;
}

export function PushBanner({
  push: {collectionName, title, message},
  onOpen,
  onDismiss,
}: PushBannerProps): ReactElement {
  const {t} = useTranslation();
  const insets = useContentInsets();
  useAnnouncement(`${title}. ${message}`);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={styles.container(insets.top)}>
      <PressableSurface onPress={onOpen} style={styles.banner}>
        <View style={styles.tile}>
          <Stripes />
          <Illustration name={ILLUSTRATION_NAMES[collectionName]} size={46} />
        </View>
        <View style={styles.text}>
          <AppText
            variant="cardTitle"
            color="onInverseSurface"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="onInverseSurface" numberOfLines={3}>
            {message}
          </AppText>
          <View style={styles.action}>
            <AppText
              variant="label"
              color="onInverseSurface"
              style={styles.actionLabel}>
              {t(`push.open.${collectionName}`)}
            </AppText>
            <Icon name="arrow-right" size={16} color="onInverseSurface" />
          </View>
        </View>
      </PressableSurface>
      <View style={styles.dismissButton}>
        <IconButton
          icon="close"
          label={t('push.dismiss')}
          size={32}
          color="onInverseSurface"
          background={null}
          onPress={onDismiss}
        />
      </View>
    </Animated.View>
  );
}
