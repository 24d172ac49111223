import type {ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/Wordmark.styles';
import {AppText} from './AppText';
import {Logo} from './Logo';

/** The logo and the name, for a blue surface. */
export function Wordmark(): ReactElement {
  return (
    <View style={styles.wordmark}>
      <Logo size={48} variant="onBrand" />
      <AppText variant="title" color="onPrimary" allowFontScaling={false}>
        Zuckerl
      </AppText>
    </View>
  );
}
