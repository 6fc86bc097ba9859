import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {ShortAnswerField} from './ShortAnswerField';

function ControlledField({initialValue}: {initialValue: string}) {
  const [value, setValue] = useState(initialValue);
  return <ShortAnswerField label="Answer" value={value} onChangeText={setValue} />;
}

function renderField(initialValue: string, selection?: {start: number; end: number}) {
  render(<ControlledField initialValue={initialValue} />);
  const field = screen.getByLabelText('Answer');
  if (selection) {
    fireEvent(field, 'selectionChange', {nativeEvent: {selection}});
  }
  return field;
}

function pressSymbol(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
}

test('a symbol is appended before the field has had a cursor', () => {
  const field = renderField('x');

  pressSymbol('Squared');

  expect(field).toHaveDisplayValue('x²');
});

test('successive symbols are inserted in order at the cursor', () => {
  const field = renderField('x=2', {start: 2, end: 2});

  pressSymbol('Plus or minus');
  pressSymbol('Square root');

  expect(field).toHaveDisplayValue('x=±√2');
});

test('a symbol replaces the selection', () => {
  const field = renderField('2pi r', {start: 1, end: 3});

  pressSymbol('Pi');

  expect(field).toHaveDisplayValue('2π r');
});

test('typing after a symbol releases the selection, which composition needs', () => {
  const field = renderField('');
  pressSymbol('Pi');

  fireEvent.changeText(field, 'π여');

  expect(field.props.selection).toBeUndefined();
});
