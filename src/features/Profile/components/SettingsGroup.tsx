import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {styles} from '../styles/Settings.styles';

export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
