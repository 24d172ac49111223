import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Button} from '@/shared/components/Button';
import {TextButton} from '@/shared/components/TextButton';
import {Wordmark} from '@/shared/components/Wordmark';
import {useContentInsets} from '@/shared/hooks/useContentInsets';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {IntroSlide, SLIDE_NAMES} from '../components/IntroSlide';
import {styles} from '../styles/IntroScreen.styles';

export function IntroScreen({
  navigation,
}: RootScreenProps<'Onboarding'>): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const insets = useContentInsets();
  const isMotionReduced = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === SLIDE_NAMES.length - 1;

  function openCityStep(): void {
    navigation.navigate('OnboardingCity');
  }

  function showNextSlide(): void {
    pager.current?.scrollTo({
      x: (slideIndex + 1) * width,
      animated: !isMotionReduced,
    });
  }

  return (
    <View style={styles.screen}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {SLIDE_NAMES.map((name, index) => (
          <IntroSlide key={name} name={name} isActive={index === slideIndex} />
        ))}
      </ScrollView>
      <View style={styles.topBar(insets.top)}>
        <Wordmark />
        <TextButton
          label={t('onboarding.skip')}
          color="onPrimary"
          onPress={openCityStep}
        />
      </View>
      <View style={styles.footer(insets.bottom)}>
        <View aria-hidden style={styles.dots}>
          {SLIDE_NAMES.map((name, index) => (
            <View key={name} style={styles.dot(index === slideIndex)} />
          ))}
        </View>
        <Button
          label={t(isLastSlide ? 'onboarding.start' : 'onboarding.next')}
          onPress={isLastSlide ? openCityStep : showNextSlide}
        />
      </View>
    </View>
  );
}
