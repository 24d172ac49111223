import type {TrendItem} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {RemoteImage} from '@/shared/components/RemoteImage';
import {useOpenLink} from '@/shared/hooks/useOpenLink';
import {styles} from '../styles/TrendCard.styles';
import {getTrendImage} from '../utils/getTrendImage';
import {ReadMoreLabel} from './ReadMoreLabel';
import {TrendOverline} from './TrendOverline';

/** An item of the feed. Its text is never truncated, because there is no detail screen. */
export function TrendCard({
  item,
  hasCover,
}: {
  item: TrendItem;
  hasCover: boolean;
}): ReactElement {
  const openLink = useOpenLink();
  const image = getTrendImage(item);

  return (
    <Card onPress={() => openLink(item.linkUrl)}>
      {hasCover && <RemoteImage {...image} style={styles.cover} />}
      <View style={styles.body}>
        <View style={styles.header}>
          {!hasCover && <RemoteImage {...image} style={styles.thumbnail} />}
          <View style={styles.headerText}>
            <TrendOverline item={item} />
            <AppText variant={hasCover ? 'heading' : 'cardTitle'}>
              {item.title}
            </AppText>
          </View>
        </View>
        <AppText color="textSecondary">{item.body}</AppText>
        <ReadMoreLabel variant="label" />
      </View>
    </Card>
  );
}
