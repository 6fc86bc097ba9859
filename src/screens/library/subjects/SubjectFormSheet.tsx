import {useState, type ReactElement} from 'react';

import {useServiceContext} from '../../../context/ServiceProvider';
import {MAX_SUBJECT_NAME_LENGTH, subjectNameSchema} from '../../../domain/inputSchemas';
import {suggestColorKey, suggestIconKey} from '../../../domain/suggestSubjectStyle';
import {createSubject, updateSubject} from '../../../services/subjects';
import type {Subject} from '../../../types/entities';
import {NameFormSheet} from '../shared/NameFormSheet';
import {SubjectStylePicker} from './SubjectStylePicker';

const NAME_FIELD = {
  label: 'Name',
  placeholder: 'For example, Biology',
  schema: subjectNameSchema,
  maxLength: MAX_SUBJECT_NAME_LENGTH,
};

interface SubjectFormSheetProps {
  /** The subject to edit; leave out to create one. */
  subject?: Subject;
  /** A new subject starts with a color that these use least. */
  otherSubjects?: readonly Subject[];
  onCreated?(subjectId: string, name: string): void;
}

export function SubjectFormSheet({
  subject,
  otherSubjects = [],
  onCreated,
}: SubjectFormSheetProps): ReactElement {
  const context = useServiceContext();
  const [name, setName] = useState(subject?.name ?? '');
  const [colorKey, setColorKey] = useState(subject?.colorKey ?? suggestColorKey(otherSubjects));
  const [chosenIconKey, setChosenIconKey] = useState(subject?.iconKey);
  const iconKey = chosenIconKey ?? suggestIconKey(name);

  const hasChanges = subject
    ? name.trim() !== subject.name || colorKey !== subject.colorKey || iconKey !== subject.iconKey
    : name.trim() !== '';

  async function saveSubject() {
    if (subject) {
      await updateSubject(context, subject.id, {name, colorKey, iconKey});
    } else {
      const subjectId = await createSubject(context, {name, colorKey, iconKey});
      onCreated?.(subjectId, name.trim());
    }
  }

  return (
    <NameFormSheet
      title={subject ? 'Edit subject' : 'New subject'}
      field={NAME_FIELD}
      name={name}
      onNameChange={setName}
      autoFocus={!subject}
      hasChanges={hasChanges}
      onSave={saveSubject}
    >
      <SubjectStylePicker
        colorKey={colorKey}
        iconKey={iconKey}
        onColorChange={setColorKey}
        onIconChange={setChosenIconKey}
      />
    </NameFormSheet>
  );
}
