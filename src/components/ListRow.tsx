import {ListItem} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../theme/tokens';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One row of a card or a sheet. It is a button when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const row = (
    <ListItem containerStyle={styles.row}>
      {leading}
      <ListItem.Content style={styles.content}>
        <Text variant="listTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </ListItem.Content>
      {trailing}
    </ListItem>
  );
  return touchableProps.onPress ? <Touchable {...touchableProps}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: {minHeight: 52},
  content: {alignItems: 'stretch', gap: 1},
});
