import {useState, type ReactElement} from 'react';
import type {FocusEvent} from 'react-native';
import {useStore} from 'zustand';

import {Icon} from '../../../components/Icon';
import {ListCard} from '../../../components/ListCard';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {
  addOption,
  drawOption,
  markCorrectOption,
  placeOption,
  removeOption,
  typeOptionLabel,
  type OptionDraft,
} from '../../../domain/answerDraft';
import {MAX_OPTION_COUNT} from '../../../domain/inputSchemas';
import {suggestOptionRect} from '../../../domain/suggestRegion';
import type {AnswerStore} from '../../../stores/answerStore';
import {showToast} from '../../../stores/toastStore';
import {ImageCard, type AnswerImage} from './ImageCard';
import {OptionBoxEditor} from './OptionBoxEditor';
import type {DraggedBox} from './OptionOutline';
import {OptionRow} from './OptionRow';

interface ChoiceEditorProps {
  store: AnswerStore;
  image: AnswerImage;
  onFieldFocus(event: FocusEvent): void;
}

function getHint(options: OptionDraft[], selectedKey: number | null): string {
  const unplacedIndex = options.findIndex(option => option.rect === null);
  if (unplacedIndex >= 0) {
    return `The image changed. Drag a new box around option ${unplacedIndex + 1}.`;
  }
  if (selectedKey !== null) {
    return 'Drag the box or its corners to adjust it. Tap outside it when you’re done.';
  }
  const tip = options.length === 0 ? 'Pinch to zoom.' : 'Tap a box to resize it.';
  return `Drag a box around each option, then mark the correct one. ${tip}`;
}

export function ChoiceEditor({store, image, onFieldFocus}: ChoiceEditorProps): ReactElement {
  const options = useStore(store, draft => draft.options);
  const [selectedKey, setSelectedKey] = useState<number | null>(null);
  const suggestedRect = suggestOptionRect(options.flatMap(option => option.rect ?? []));

  function applyDrag({key, rect}: DraggedBox) {
    const draft = store.getState();
    const nextDraft = key === null ? drawOption(draft, rect) : placeOption(draft, key, rect);
    if (nextDraft === draft) {
      showToast(`A question can have up to ${MAX_OPTION_COUNT} options.`);
    }
    store.setState(nextDraft);
    setSelectedKey(key);
  }

  function addSuggestedOption() {
    store.setState(draft => addOption(draft, suggestedRect));
    setSelectedKey(store.getState().options.at(-1)?.key ?? null);
  }

  return (
    <>
      <ImageCard image={image}>
        <OptionBoxEditor
          image={image}
          options={options}
          selectedKey={selectedKey}
          onSelect={setSelectedKey}
          onDragEnd={applyDrag}
        />
      </ImageCard>
      <Text variant="caption" color="secondaryText">
        {getHint(options, selectedKey)}
      </Text>
      <ListCard>
        {options.map((option, index) => (
          <OptionRow
            key={option.key}
            option={option}
            number={index + 1}
            isSelected={option.key === selectedKey}
            onMarkCorrect={() => store.setState(draft => markCorrectOption(draft, option.key))}
            onChangeLabel={label =>
              store.setState(draft => typeOptionLabel(draft, option.key, label))
            }
            onFocus={onFieldFocus}
            onPlace={() => applyDrag({key: option.key, rect: suggestedRect})}
            onRemove={() => {
              store.setState(draft => removeOption(draft, option.key));
              setSelectedKey(null);
            }}
          />
        ))}
        {options.length < MAX_OPTION_COUNT && (
          <ListRow
            aria-label="Add option"
            title="Add option"
            titleColor="primary"
            leading={<Icon name="add" color="primary" />}
            onPress={addSuggestedOption}
          />
        )}
      </ListCard>
    </>
  );
}
