import type {OfferSummary} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {DetailTitle} from '@/shared/components/DetailHeading';
import {Tag, TagRow} from '@/shared/components/Tag';
import {CATEGORY_ICONS} from '@/shared/res/categoryIcons';
import {styles} from '../../styles/OfferDetail.styles';

export function OfferHeading({offer}: {offer: OfferSummary}): ReactElement {
  const {t} = useTranslation();

  return (
    <View style={styles.heading}>
      <DetailTitle title={offer.title} />
      <View style={styles.partnerRow}>
        <AppText
          variant="bodyMedium"
          color="textSecondary"
          style={styles.partnerRowItem}>
          {offer.partnerName}
        </AppText>
        <View style={styles.partnerRowItem}>
          <TagRow>
            {offer.isEarlyAccess && (
              <Tag
                label={t('common.earlyAccess')}
                tone="inverse"
                icon="lightning-bolt"
              />
            )}
            <Tag
              label={t(`offers.categories.${offer.category}`)}
              icon={CATEGORY_ICONS[offer.category]}
              iconColor={offer.category}
            />
            <Tag label={t(`offers.kinds.${offer.kind}`)} />
          </TagRow>
        </View>
      </View>
    </View>
  );
}
