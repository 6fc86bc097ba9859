import {act, configure, render, screen} from '@testing-library/react-native';

import {App} from '../../src/App';
import {createTestContext, type TestContext} from './createTestContext';
import {resetStores} from './storeRegistry';

// A screen's first render loads its modules, and image work runs on the CPU. Both outlast the
// default of 1 s.
configure({asyncUtilTimeout: 30_000});

/**
 * Renders the whole app on the storage of `context`, or on empty storage. Seed data first: the app
 * has its own connection, and is not notified of commits made through `context`.
 */
export async function renderApp(context?: TestContext): Promise<TestContext> {
  const testContext = context ?? (await createTestContext());
  render(<App adapters={testContext.adapters} />);
  await act(async () => {});
  return testContext;
}

/** Simulates the end of the process and a new launch on the same storage. */
export async function restartApp(context: TestContext): Promise<void> {
  screen.unmount();
  resetStores();
  await renderApp(context);
}
