import type {ReactElement} from 'react';

import {Icon} from '../../../components/Icon';

export function CheckboxIcon({isChecked}: {isChecked: boolean | 'mixed'}): ReactElement {
  if (isChecked === false) {
    return <Icon name="check-box-outline-blank" color="secondaryText" />;
  }
  return (
    <Icon name={isChecked === 'mixed' ? 'indeterminate-check-box' : 'check-box'} color="primary" />
  );
}
