import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';

import {openOverlay} from '../../stores/overlayStore';
import {Icon, type IconName} from '../Icon';
import {ListRow} from '../ListRow';
import {useOverlay} from './OverlayHost';
import {Sheet} from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface ChoiceMenu<Value> {
  title: string;
  options: readonly {value: Value; label: string; description?: string}[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function showActionMenu(title: string, actions: MenuAction[]): void {
  Keyboard.dismiss();
  openOverlay(<ActionSheet title={title} actions={actions} />);
}

export function showChoiceMenu<Value>(menu: ChoiceMenu<Value>): void {
  Keyboard.dismiss();
  openOverlay(<ChoiceSheet {...menu} />);
}

function ActionSheet({title, actions}: {title: string; actions: MenuAction[]}): ReactElement {
  const {close} = useOverlay();
  return (
    <Sheet title={title}>
      {actions.map(({label, description, icon, isDestructive, disabled, onPress}) => (
        <ListRow
          key={label}
          title={label}
          subtitle={description}
          titleColor={isDestructive ? 'error' : 'text'}
          leading={<Icon name={icon} color={isDestructive ? 'error' : 'secondaryText'} />}
          disabled={disabled}
          onPress={() => {
            close();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

function ChoiceSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: ChoiceMenu<Value>): ReactElement {
  const {close} = useOverlay();
  return (
    <Sheet title={title}>
      {options.map(({value, label, description}) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={label}
            role="radio"
            aria-checked={isSelected}
            title={label}
            subtitle={description}
            leading={
              <Icon
                name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                color={isSelected ? 'primary' : 'secondaryText'}
              />
            }
            onPress={() => {
              close();
              onSelect(value);
            }}
          />
        );
      })}
    </Sheet>
  );
}
