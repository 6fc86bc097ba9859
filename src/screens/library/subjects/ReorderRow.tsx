import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';

import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {SubjectIcon} from '../../../components/SubjectIcon';
import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme/tokens';
import type {Subject} from '../../../types/entities';

const MOVE_ACTIONS = [
  {name: 'moveUp', label: 'Move up'},
  {name: 'moveDown', label: 'Move down'},
];

interface ReorderRowProps {
  subject: Subject;
  position: number;
  /** Serves screen readers, which cannot drag. */
  onMove(offset: -1 | 1): void;
}

export function ReorderRow({subject, position, onMove}: ReorderRowProps): ReactElement {
  return (
    <Card padding={0}>
      <View
        accessible
        aria-label={`${subject.name}, position ${position}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.row}
      >
        <SubjectIcon subject={subject} />
        <Text variant="cardTitle" numberOfLines={1} style={styles.name}>
          {subject.name}
        </Text>
        <Sortable.Handle>
          <View testID={`drag-handle-${position}`} style={styles.handle}>
            <Icon name="drag-handle" color="secondaryText" />
          </View>
        </Sortable.Handle>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.md},
  name: {flex: 1},
  handle: {width: 64, height: 68, alignItems: 'center', justifyContent: 'center'},
});
