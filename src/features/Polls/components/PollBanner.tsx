import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {RingedIllustration} from '@/shared/components/RingedIllustration';
import {Stripes} from '@/shared/components/Stripes';
import {useIsNarrowLayout} from '@/shared/hooks/useIsNarrowLayout';
import {styles} from '../styles/PollBanner.styles';

/** A longer question takes the banner's full width and a smaller type size. */
const MAX_SHORT_QUESTION_LENGTH = 60;

export function PollBanner({
  question,
  deadlineLabel,
}: {
  question: string;
  deadlineLabel: string;
}): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const hasIllustration =
    !isNarrowLayout && question.length <= MAX_SHORT_QUESTION_LENGTH;

  return (
    <View style={styles.banner}>
      {hasIllustration ? (
        <RingedIllustration name="lightBulb" palette="polls" size={88} />
      ) : (
        <Stripes color="pollsRing" />
      )}
      <View style={styles.text}>
        <AppText variant="small" color="onPrimary">
          {deadlineLabel}
        </AppText>
        <AppText
          variant={hasIllustration ? 'title' : 'heading'}
          color="onPrimary"
          role="heading">
          {question}
        </AppText>
      </View>
    </View>
  );
}
