import type {ReactElement} from 'react';
import {styles} from '../styles/EmptySectionCard.styles';
import {Card} from './Card';
import {IllustratedRow, type IllustratedRowProps} from './IllustratedRow';

/** The empty state of one section of a screen, with the screen's horizontal padding. */
export function EmptySectionCard(
  props: Omit<IllustratedRowProps, 'hasChevron'>,
): ReactElement {
  return (
    <Card style={styles.card}>
      <IllustratedRow {...props} hasChevron={false} />
    </Card>
  );
}
