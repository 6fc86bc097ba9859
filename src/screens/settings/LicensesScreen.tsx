import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import notices from '../../../assets/licenses.json';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/overlay/Sheet';
import {Screen} from '../../components/Screen';
import {useContentStyle} from '../../components/ScrollBody';
import {Text} from '../../components/Text';
import {formatCount} from '../../domain/formatCount';
import {openOverlay} from '../../stores/overlayStore';
import {SPACING} from '../../theme/tokens';

function showLicenseText(name: string, textIndex: number): void {
  openOverlay(
    <Sheet title={name}>
      <Text selectable variant="caption" color="secondaryText" style={styles.licenseText}>
        {notices.texts[textIndex]}
      </Text>
    </Sheet>,
  );
}

export function LicensesScreen(): ReactElement {
  const contentStyle = useContentStyle();
  const subtitle = formatCount(notices.packages.length, 'package');
  return (
    <Screen header={<Header title="Open-source licences" subtitle={subtitle} />}>
      <FlatList
        data={notices.packages}
        keyExtractor={({name}) => name}
        contentContainerStyle={[contentStyle, styles.list]}
        renderItem={({item: {name, license, textIndex}}) => (
          <Card padding={0}>
            <ListRow
              aria-label={`${name}, ${license}`}
              title={name}
              subtitle={license}
              trailing={<Icon name="chevron-right" color="secondaryText" />}
              onPress={() => showLicenseText(name, textIndex)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  licenseText: {paddingHorizontal: SPACING.lg},
});
