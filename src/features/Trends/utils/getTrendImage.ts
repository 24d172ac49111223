import type {TrendItem, TrendTopic} from '@zuckerl/contracts';
import type {IconName} from '@/shared/components/Icon';
import type {RemoteImageProps} from '@/shared/components/RemoteImage';

const TOPIC_ICONS: Record<TrendTopic, IconName> = {
  music: 'music',
  sport: 'basketball',
  lifestyle: 'sprout',
  beauty: 'lipstick',
  fashion: 'hanger',
  styling: 'content-cut',
  science: 'flask',
  blog: 'post-outline',
};

export function getTrendImage({
  imageUrl,
  topic,
}: TrendItem): Omit<RemoteImageProps, 'style'> {
  return {url: imageUrl, fallbackIcon: TOPIC_ICONS[topic]};
}
