import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/DetailHeading.styles';
import {AppText} from './AppText';
import {TagRow} from './Tag';

/** A longer title takes the smaller size. */
const MAX_SHORT_TITLE_LENGTH = 60;

interface DetailHeadingProps {
  title: string;
  subtitle?: string;
  /** The tags above the title. */
  children: ReactNode;
}

export function DetailTitle({title}: {title: string}): ReactElement {
  return (
    <AppText
      variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title'}
      role="heading">
      {title}
    </AppText>
  );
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
        <DetailTitle title={title} />
        {subtitle !== undefined && (
          <AppText variant="bodyMedium" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}
