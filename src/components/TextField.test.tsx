import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {TextField} from './TextField';

test('a new error is announced to the screen reader', () => {
  render(<TextField label="Name" />);
  screen.rerender(<TextField label="Name" error="Enter a name." />);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a name.'],
  ]);
});
