import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {NewOfferCarousel, useNewOffers} from '@/features/Offers';
import {ActiveCodeBanner} from '@/features/Redemptions';
import {useSelectedCity} from '@/shared/cities/useCities';
import {BrandHeader} from '@/shared/components/BrandHeader';
import {DropdownButton} from '@/shared/components/DropdownButton';
import {OfflineBanner} from '@/shared/components/OfflineBanner';
import {SectionHeader} from '@/shared/components/SectionHeader';
import {Wordmark} from '@/shared/components/Wordmark';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {styles} from '../styles/NewOffersHero.styles';

/** The blue top of Home, and the offer carousel that overlaps it. */
export function NewOffersHero(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const city = useSelectedCity();
  const newOffers = useNewOffers();

  return (
    <>
      <BrandHeader style={styles.header}>
        <OfflineBanner updatedAt={newOffers.updatedAt} />
        <View style={styles.topRow}>
          <Wordmark />
          <DropdownButton
            icon="map-marker"
            label={city.name}
            accessibilityLabel={t('home.changeCity', {city: city.name})}
            onPress={() => navigation.navigate('CitySelection')}
          />
        </View>
        <ActiveCodeBanner />
        <SectionHeader
          isOnBrand
          title={t('home.newOffers')}
          onSeeAll={() => navigation.navigate('MainTabs', {screen: 'Offers'})}
        />
      </BrandHeader>
      <View style={styles.carousel}>
        <NewOfferCarousel query={newOffers} />
      </View>
    </>
  );
}
