import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/DetailHeading.styles';
import {AppText} from './AppText';
import {TagRow} from './Tag';

interface DetailHeadingProps {
  title: string;
  subtitle?: string;
  /** The tags above the title. */
  children: ReactNode;
}

/** The first block of a `DetailLayout`. */
export function DetailHeading({
  title,
  subtitle,
  children,
}: DetailHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <TagRow>{children}</TagRow>
      <View>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="bodyMedium" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}
