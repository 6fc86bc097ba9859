import {act, screen} from '@testing-library/react-native';

import {openOverlay} from '../../src/stores/overlayStore';
import {createTestContext} from '../support/createTestContext';
import {addSubject} from '../support/libraryBuilders';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

function FailingOverlay(): never {
  throw new Error('Render failure');
}

afterEach(() => jest.restoreAllMocks());

test('a database that fails to open is explained, and opens intact on a retry', async () => {
  const context = await createTestContext();
  await addSubject(context, 'Biology');
  jest.spyOn(context.adapters.database, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(context);
  await screen.findByText(/disk I\/O error/);

  await pressButton('Try again');

  expect(await screen.findByRole('button', {name: /^Biology/})).toBeOnTheScreen();
});

test('"Try again" recovers from an overlay that fails to render', async () => {
  await renderApp();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  act(() => void openOverlay(<FailingOverlay />));

  await pressButton('Try again');

  expect(await screen.findByText('Add your first subject')).toBeOnTheScreen();
});
