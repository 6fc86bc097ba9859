import type {DeviceState} from '../../dev/fakes/DeviceState';
import {launchApp} from '../../src/services/launchApp';
import type {ServiceContext} from '../../src/services/ServiceContext';
import {createTestAdapters, type TestAdapters} from './createTestAdapters';

/** A `ServiceContext` whose adapters keep the controls of their fakes. */
export type TestContext = ServiceContext &
  Omit<TestAdapters, 'database'> & {
    adapters: TestAdapters;
  };

async function launchTestContext(adapters: TestAdapters): Promise<TestContext> {
  const context = await launchApp(adapters);
  return {...context, ...adapters, database: context.database, adapters};
}

/** Launches the services on a phone with empty storage. */
export function createTestContext(device?: Partial<DeviceState>): Promise<TestContext> {
  return launchTestContext(createTestAdapters(device));
}

/** Runs the launch sequence again on the database and files of `context`. */
export function restartTestContext(context: TestContext): Promise<TestContext> {
  return launchTestContext(context.adapters);
}
