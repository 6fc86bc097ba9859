import type {ReactElement} from 'react';

import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function LinkRow({icon, title, subtitle, onPress}: LinkRowProps): ReactElement {
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}`}
      title={title}
      subtitle={subtitle}
      leading={<Icon name={icon} color="primary" />}
      trailing={<Icon name="chevron-right" color="secondaryText" />}
      onPress={() => onPress()}
    />
  );
}
