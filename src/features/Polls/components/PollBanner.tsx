import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {RingedIllustration} from '@/shared/components/RingedIllustration';
import {styles} from '../styles/PollBanner.styles';

const MAX_DISC_SIZE = 88;
const DISC_WIDTH_FRACTION = 0.22;
/** A longer question, or a narrower screen, takes the smaller type size. */
const MAX_SHORT_QUESTION_LENGTH = 60;
const MIN_WIDE_SCREEN_WIDTH = 360;

export function PollBanner({
  question,
  deadlineLabel,
}: {
  question: string;
  deadlineLabel: string;
}): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const discSize = Math.min(
    MAX_DISC_SIZE,
    Math.round(scaledWidth * DISC_WIDTH_FRACTION),
  );
  const isLarge =
    question.length <= MAX_SHORT_QUESTION_LENGTH &&
    scaledWidth >= MIN_WIDE_SCREEN_WIDTH;

  return (
    <View style={styles.banner}>
      <RingedIllustration name="lightBulb" palette="polls" size={discSize} />
      <View style={styles.text}>
        <AppText variant="small" color="onPrimary">
          {deadlineLabel}
        </AppText>
        <AppText
          variant={isLarge ? 'title' : 'heading'}
          color="onPrimary"
          role="heading">
          {question}
        </AppText>
      </View>
    </View>
  );
}
