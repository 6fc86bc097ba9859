import {act, screen} from '@testing-library/react-native';

import {renderApp} from '../../../test/support/renderApp';
import {showToast} from '../../stores/toastStore';

test('a toast replaces the one before it', async () => {
  await renderApp();

  await act(async () => showToast('Image saved'));
  await act(async () => showToast('Answer saved'));

  expect(screen.getByText('Answer saved')).toBeOnTheScreen();
  expect(screen.queryByText('Image saved')).toBeNull();
});
