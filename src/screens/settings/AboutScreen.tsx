import type {ReactElement} from 'react';
import {View} from 'react-native';

import {version} from '../../../package.json';
import {Header} from '../../components/Header';
import {Icon, type IconName} from '../../components/Icon';
import {LeafLogo} from '../../components/LeafLogo';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/types';
import {createStyleHook} from '../../theme/createStyleHook';
import {RADIUS, SPACING} from '../../theme/tokens';
import {LinkRow} from './LinkRow';

const PRIVACY_STATEMENTS: {icon: IconName; title: string; detail: string}[] = [
  {
    icon: 'no-accounts',
    title: 'Nothing is collected',
    detail: 'There is no account, advertising or tracking, and Redoleaf never goes online.',
  },
  {
    icon: 'smartphone',
    title: 'Your photos stay on this phone',
    detail: 'Cleaning and text recognition run here. A photo’s location is never stored.',
  },
  {
    icon: 'lock',
    title: 'You choose what leaves',
    detail:
      'Only the workbooks and backups that you share. Your phone’s own backup or transfer to a new phone may include your questions too.',
  },
];

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const styles = useStyles();
  return (
    <Screen header={<Header title="About" />}>
      <ScrollBody>
        <View style={styles.identity}>
          <View style={styles.logoTile}>
            <LeafLogo size={52} />
          </View>
          <Text variant="title">Redoleaf</Text>
          <Text color="secondaryText">Version {version}</Text>
        </View>

        <SectionTitle title="Privacy" />
        <ListCard>
          {PRIVACY_STATEMENTS.map(({icon, title, detail}) => (
            <ListRow
              key={title}
              title={title}
              subtitle={detail}
              leading={<Icon name={icon} color="primary" />}
            />
          ))}
        </ListCard>

        <SectionTitle title="Credits" />
        <ListCard>
          <LinkRow
            icon="description"
            title="Open-source licences"
            subtitle="The software that Redoleaf is built with"
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  identity: {alignItems: 'center', gap: 2, paddingVertical: SPACING.md},
  logoTile: {
    padding: SPACING.lg,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primaryContainer,
  },
}));
