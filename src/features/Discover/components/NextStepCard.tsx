import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '@/shared/components/Card';
import {
  IllustratedRow,
  type IllustratedRowProps,
} from '@/shared/components/IllustratedRow';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {styles} from '../styles/NextStepCard.styles';

interface NextStep extends IllustratedRowProps {
  onPress: () => void;
}

export function NextStepCard({steps}: {steps: NextStep[]}): ReactElement {
  return (
    <Card style={styles.card}>
      {steps.map(({onPress, ...rowProps}, index) => (
        <Fragment key={rowProps.title}>
          {index > 0 && <View style={styles.divider} />}
          <PressableSurface onPress={onPress} style={styles.row}>
            <IllustratedRow {...rowProps} />
          </PressableSurface>
        </Fragment>
      ))}
    </Card>
  );
}
