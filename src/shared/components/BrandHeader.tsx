import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useContentInsets} from '../hooks/useContentInsets';
import {styles} from '../styles/BrandHeader.styles';
import {LightStatusBar} from './LightStatusBar';
import {Stripes} from './Stripes';
import {ZigzagEdge} from './ZigzagEdge';

interface BrandHeaderProps {
  children: ReactNode;
  hasZigzagEdge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The striped blue top of a screen. It extends behind the status bar. */
export function BrandHeader({
  children,
  hasZigzagEdge = false,
  style,
}: BrandHeaderProps): ReactElement {
  const insets = useContentInsets();

  return (
    <View style={[styles.header(insets.top), style]}>
      <LightStatusBar />
      <Stripes />
      {children}
      {hasZigzagEdge && <ZigzagEdge />}
    </View>
  );
}
