import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/ResultCountRow.styles';
import {AppText} from './AppText';

interface ResultCountRowProps {
  /** Undefined until the list has loaded. The row keeps its height meanwhile. */
  totalCount: number | undefined;
  formatCount: (count: number) => string;
  /** Stands at the right of the count. */
  children?: ReactNode;
}

export function ResultCountRow({
  totalCount,
  formatCount,
  children,
}: ResultCountRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" accessibilityLiveRegion="polite">
        {totalCount !== undefined && formatCount(totalCount)}
      </AppText>
      {children}
    </View>
  );
}
