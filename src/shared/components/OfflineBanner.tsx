import {useQueryClient} from '@tanstack/react-query';
import {isToday} from 'date-fns/isToday';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOffline} from '../api/useIsOffline';
import {useFormatters} from '../i18n/useFormatters';
import {styles} from '../styles/OfflineBanner.styles';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {TextButton} from './TextButton';

/** Renders only while offline. `updatedAt` is when the screen's data was loaded, or 0. */
export function OfflineBanner({
  updatedAt,
}: {
  updatedAt: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatTime, formatShortDate} = useFormatters();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [isRetrying, setIsRetrying] = useState(false);

  function retryQueries(): void {
    setIsRetrying(true);
    void queryClient
      .refetchQueries({type: 'active'})
      .finally(() => setIsRetrying(false));
  }

  if (!isOffline) {
    return null;
  }
  const formatUpdateTime = isToday(updatedAt) ? formatTime : formatShortDate;
  return (
    <View style={styles.banner}>
      <Icon name="cloud-off-outline" color="onInverseSurface" />
      <View style={styles.text}>
        <AppText variant="label" color="onInverseSurface">
          {t('common.offline.label')}
        </AppText>
        {updatedAt > 0 && (
          <AppText variant="caption" color="onInverseSurface">
            {t('common.offline.lastUpdated', {
              time: formatUpdateTime(new Date(updatedAt)),
            })}
          </AppText>
        )}
      </View>
      {isRetrying ? (
        <Spinner color="onInverseSurface" />
      ) : (
        <TextButton
          label={t('common.retry')}
          color="onInverseSurface"
          onPress={retryQueries}
        />
      )}
    </View>
  );
}
