import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useContentInsets} from '../hooks/useContentInsets';
import {styles} from '../styles/StickyFooter.styles';

/** Holds a screen's main action below its scrolling content. */
export function StickyFooter({children}: PropsWithChildren): ReactElement {
  const insets = useContentInsets();
  return <View style={styles.footer(insets.bottom)}>{children}</View>;
}
