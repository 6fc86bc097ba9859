import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {formatRange, type CorrectCountRange} from '../../../domain/workbook/correctCountRange';
import type {WorkingSpace} from '../../../domain/workbook/workbook';
import {SPACING} from '../../../theme/tokens';
import {CorrectCountFilter} from './CorrectCountFilter';

const WORKING_SPACE_OPTIONS = [
  {value: 'none', label: 'None'},
  {value: 'some', label: 'Some'},
  {value: 'more', label: 'More'},
] as const;

interface WorkbookOptionsCardProps {
  range: CorrectCountRange;
  onRangeChange(range: CorrectCountRange): void;
  workingSpace: WorkingSpace;
  onWorkingSpaceChange(workingSpace: WorkingSpace): void;
}

export function WorkbookOptionsCard({
  range,
  onRangeChange,
  workingSpace,
  onWorkingSpaceChange,
}: WorkbookOptionsCardProps): ReactElement {
  return (
    <Card gap={SPACING.md}>
      <View style={styles.option}>
        <OptionTitle title="Correct answers" caption={formatRange(range)} />
        <CorrectCountFilter range={range} onChange={onRangeChange} />
      </View>
      <View style={styles.option}>
        <OptionTitle title="Working space" caption="Per question" />
        <SegmentedControl
          label="Working space"
          options={WORKING_SPACE_OPTIONS}
          value={workingSpace}
          onChange={onWorkingSpaceChange}
        />
      </View>
    </Card>
  );
}

function OptionTitle({title, caption}: {title: string; caption: string}): ReactElement {
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {gap: SPACING.sm},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
