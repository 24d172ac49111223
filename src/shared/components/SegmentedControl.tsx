import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Pressable, ScrollView, View, type LayoutRectangle} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {INDICATOR_SPRING} from '../styles/motion';
import {styles} from '../styles/SegmentedControl.styles';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

/** How much of the previous segment stays visible when the control scrolls. */
const SCROLL_MARGIN = 48;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: {value: Value; label: string; icon?: IconName}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** A track of 36 points instead of 40. */
  isCompact?: boolean;
  /** Fills the parent's width. Not for use in a row, which Yoga would fill with it. */
  isStretched?: boolean;
}

function SegmentThumb({
  layout: {x, width},
  inset,
}: {
  layout: LayoutRectangle;
  inset: number;
}): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    width: withSpring(width, INDICATOR_SPRING),
    transform: [{translateX: withSpring(x, INDICATOR_SPRING)}],
  }));

  return (
    <Animated.View style={[styles.thumbPosition, positionStyle]}>
      <View style={styles.thumb(inset)} />
    </Animated.View>
  );
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  isCompact = false,
  isStretched = false,
}: SegmentedControlProps<Value>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<
    Partial<Record<string, LayoutRectangle>>
  >({});
  const selectedLayout = layouts[selectedValue];
  const inset = isCompact ? 6 : 4;

  useEffect(() => {
    if (selectedLayout) {
      scrollView.current?.scrollTo({
        x: Math.max(0, selectedLayout.x - SCROLL_MARGIN),
      });
    }
  }, [selectedLayout]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={isStretched ? styles.scrollContent : undefined}>
      <View
        role="radiogroup"
        aria-label={accessibilityLabel}
        style={styles.row}>
        <View style={styles.track(inset)} />
        {selectedLayout && (
          <SegmentThumb layout={selectedLayout} inset={inset} />
        )}
        {options.map(({value, label, icon}) => {
          const color =
            value === selectedValue ? 'textPrimary' : 'textSecondary';
          return (
            <Pressable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={value === selectedValue}
              onPress={() => onSelect(value)}
              onLayout={({nativeEvent: {layout}}) =>
                setLayouts(current => ({...current, [value]: layout}))
              }
              style={styles.segment(isStretched)}>
              {icon && <Icon name={icon} size={16} color={color} />}
              <AppText
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.5}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
