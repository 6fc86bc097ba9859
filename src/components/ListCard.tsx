import {Divider} from '@rneui/themed';
import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../theme/tokens';
import {Card} from './Card';

/** A card of rows with a divider between each pair. */
export function ListCard({children}: {children: ReactNode}): ReactElement {
  return (
    <Card padding={0}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({divider: {marginHorizontal: SPACING.lg}});
