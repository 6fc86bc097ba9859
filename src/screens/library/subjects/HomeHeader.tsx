import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {HEADER_HEIGHT} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {LeafLogo} from '../../../components/LeafLogo';
import {Text} from '../../../components/Text';
import type {RootNavigation} from '../../../navigation/types';
import {SPACING} from '../../../theme/tokens';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <View style={styles.header}>
      <LeafLogo size={26} />
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        Redoleaf
      </Text>
      <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon="insights"
        label="Study Record"
        onPress={() => navigation.navigate('StudyRecord')}
      />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  title: {flex: 1, marginLeft: SPACING.sm},
});
