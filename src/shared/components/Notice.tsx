import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {styles} from '../styles/Notice.styles';
import {TONE_COLORS, type Tone} from '../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TextButton} from './TextButton';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Exclude<Tone, 'inverse'>;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

/** An inline explanation, confirmation or refusal. A screen reader speaks a refusal at once. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  action,
}: NoticeProps): ReactElement {
  const colors = TONE_COLORS[tone];
  const isRefusal = tone === 'danger';
  useAnnouncement(isRefusal ? message : undefined);

  return (
    <View style={styles.notice(colors.background)}>
      <Icon
        name={
          icon ?? (isRefusal ? 'alert-circle-outline' : 'information-outline')
        }
        color={colors.content}
      />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={colors.content}>
            {title}
          </AppText>
        )}
        <AppText role={isRefusal ? 'alert' : undefined}>{message}</AppText>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}
