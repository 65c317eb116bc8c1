import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** One element for every row, which React skips when the group renders again. */
const DIVIDER = <Divider bold />;

/** A card of ListRow children with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && DIVIDER}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, padding: 0, overflow: 'hidden' } });
