import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DiscountBadge} from '@/shared/components/DiscountBadge';
import {Illustration} from '@/shared/components/Illustration';
import burgerCover from '../res/burger.webp';
import cinemaCover from '../res/cinema.webp';
import fashionCover from '../res/fashion.webp';
import {styles} from '../styles/CoverFan.styles';

const CARDS = [
  {
    position: 'left',
    cover: fashionCover,
    discountText: '−25%',
    badgeSize: 'medium',
  },
  {
    position: 'right',
    cover: cinemaCover,
    discountText: '€6',
    badgeSize: 'medium',
  },
  {
    position: 'center',
    cover: burgerCover,
    discountText: '−30%',
    badgeSize: 'large',
  },
] as const;

export function CoverFan(): ReactElement {
  return (
    <View style={styles.fan}>
      <View style={styles.disc} />
      {CARDS.map(({position, cover, discountText, badgeSize}) => (
        <View key={position} style={styles[`${position}Card`]}>
          <View style={styles.cover}>
            <Image source={cover} alt="" style={StyleSheet.absoluteFill} />
          </View>
          <View style={styles[`${position}Badge`]}>
            <DiscountBadge text={discountText} size={badgeSize} />
          </View>
        </View>
      ))}
      <Illustration name="sparkles" size={50} style={styles.sparkles} />
      <Illustration name="candy" size={62} style={styles.candy} />
    </View>
  );
}
