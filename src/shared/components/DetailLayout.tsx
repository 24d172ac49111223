import {LinearGradient} from 'expo-linear-gradient';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useContentInsets} from '../hooks/useContentInsets';
import {useHeroHeight} from '../hooks/useHeroHeight';
import type {IllustrationName} from '../res/illustrations';
import {BADGE_OVERHANG, styles} from '../styles/DetailLayout.styles';
import {lightTheme, MIN_TOUCH_TARGET} from '../styles/themes';
import {AppText} from './AppText';
import {BackButton} from './BackButton';
import {Illustration} from './Illustration';
import {LightStatusBar} from './LightStatusBar';
import {OfflineBanner} from './OfflineBanner';
import {RemoteImage, type RemoteImageProps} from './RemoteImage';
import {StickyFooter} from './StickyFooter';
import {Stripes} from './Stripes';

const SHADE_COLORS = [
  lightTheme.colors.heroShade,
  lightTheme.colors.heroShadeEnd,
] as const;
const SHADE_STYLE = {
  position: 'absolute',
  top: 0,
  right: 0,
  left: 0,
  height: 64,
} as const;

type Hero = Omit<RemoteImageProps, 'style'> | {illustration: IllustrationName};

interface DetailLayoutProps {
  /** Shown in the top bar once the hero has scrolled away. */
  title: string;
  hero: Hero;
  heroHeight?: number;
  /** Sits on the upper edge of the sheet. */
  badge?: ReactNode;
  /** Icon buttons at the right of the top bar. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** The `updatedAt` of the screen's query, for the offline banner. */
  updatedAt: number;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

function HeroContent({hero}: {hero: Hero}): ReactElement {
  if ('illustration' in hero) {
    return (
      <>
        <Stripes />
        <Illustration
          name={hero.illustration}
          size={104}
          style={styles.heroDisc}
        />
      </>
    );
  }
  return <RemoteImage {...hero} style={styles.heroImage} />;
}

export function DetailLayout({
  title,
  hero,
  heroHeight,
  badge,
  actions,
  footer,
  updatedAt,
  scrollViewRef,
  children,
}: DetailLayoutProps): ReactElement {
  const insets = useContentInsets();
  const height = useHeroHeight(heroHeight);
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const heroEndOffset =
    height -
    lightTheme.radii.sheet -
    insets.top -
    MIN_TOUCH_TARGET -
    (badge ? BADGE_OVERHANG : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isHeroVisible && <LightStatusBar />}
      <View style={styles.topBar(insets.top, !isHeroVisible)}>
        {isHeroVisible && !('illustration' in hero) && (
          <LinearGradient colors={SHADE_COLORS} style={SHADE_STYLE} />
        )}
        <BackButton />
        <View style={styles.topBarTitle}>
          {!isHeroVisible && (
            <AppText variant="cardTitle" numberOfLines={1} aria-hidden>
              {title}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setIsHeroVisible(nativeEvent.contentOffset.y < heroEndOffset)
        }>
        <View style={styles.hero(height)}>
          <HeroContent hero={hero} />
        </View>
        <View style={styles.sheet(footer ? 0 : insets.bottom)}>
          {badge && <View style={styles.badge}>{badge}</View>}
          <OfflineBanner updatedAt={updatedAt} />
          {children}
        </View>
      </ScrollView>
      {footer && <StickyFooter>{footer}</StickyFooter>}
    </KeyboardAvoidingView>
  );
}
