import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {PaperIllustration} from '../../../components/PaperIllustration';
import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme/tokens';

export function NoMatchNotice({onClearFilter}: {onClearFilter(): void}): ReactElement {
  return (
    <View style={styles.notice}>
      <PaperIllustration icon="filter-alt" size={96} />
      <Text role="heading" variant="cardTitle" isCentered>
        No questions in this range
      </Text>
      <Button variant="tonal" title="Show all questions" onPress={onClearFilter} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
});
