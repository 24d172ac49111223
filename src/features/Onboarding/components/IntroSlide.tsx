import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View, type LayoutChangeEvent} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {BrandHeader} from '@/shared/components/BrandHeader';
import {IllustrationScene} from '@/shared/components/IllustrationScene';
import {styles} from '../styles/IntroSlide.styles';
import {CoverFan} from './CoverFan';

export const SLIDE_NAMES = ['offers', 'contests', 'future'] as const;

/** The artwork is laid out at this size and scaled down to the available area. */
const ARTWORK_SIZE = 350;

const ARTWORK = {
  offers: <CoverFan />,
  contests: (
    <IllustrationScene
      illustration="trophy"
      accents={['admissionTickets', 'partyPopper']}
      size={320}
    />
  ),
  future: (
    <IllustrationScene
      illustration="graduationCap"
      accents={['briefcase', 'alarmClock']}
      size={320}
    />
  ),
};

export function IntroSlide({
  name,
  isActive,
}: {
  name: (typeof SLIDE_NAMES)[number];
  isActive: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const [artworkScale, setArtworkScale] = useState(1);

  function fitArtwork({nativeEvent: {layout}}: LayoutChangeEvent): void {
    setArtworkScale(
      Math.min(ARTWORK_SIZE, layout.width, layout.height) / ARTWORK_SIZE,
    );
  }

  return (
    <View aria-hidden={!isActive} style={styles.slide(width)}>
      <BrandHeader hasZigzagEdge style={styles.header}>
        <View aria-hidden onLayout={fitArtwork} style={styles.artworkArea}>
          <View style={styles.artwork(artworkScale)}>{ARTWORK[name]}</View>
        </View>
      </BrandHeader>
      <View style={styles.text}>
        <AppText variant="display" role="heading">
          {t(`onboarding.slides.${name}.title`)}
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t(`onboarding.slides.${name}.description`)}
        </AppText>
      </View>
    </View>
  );
}
