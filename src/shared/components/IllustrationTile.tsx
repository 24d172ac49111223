import type {ReactElement} from 'react';
import type {IllustrationName} from '../res/illustrations';
import {styles} from '../styles/IllustrationTile.styles';
import {Illustration} from './Illustration';

/** The thumbnail of a row that has no image of its own. */
export function IllustrationTile({
  name,
}: {
  name: IllustrationName;
}): ReactElement {
  return <Illustration name={name} size={38} style={styles.tile} />;
}
