import {clear, createStore, delMany, entries, get, set} from 'idb-keyval';

import type {FakeHost} from '../../fakes/createFakeAdapters';
import type {StorageEntry} from '../../fakes/createFakeFileStorage';
import {DEFAULT_DEVICE_STATE, type DeviceState} from '../../fakes/DeviceState';
import {createBlob} from './blobs';

const DEVICE_STATE_KEY = 'redoleaf-device-state';
const DATABASE_KEY = 'sqlite';
const UNLOADABLE_URI = 'data:image/jpeg;base64,';

const databaseStore = createStore('redoleaf-database', 'database');
const fileStore = createStore('redoleaf-files', 'files');
const objectUrls = new WeakMap<Uint8Array, string>();

function createUri(bytes: Uint8Array | undefined): string {
  if (!bytes) {
    return UNLOADABLE_URI;
  }
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(createBlob(bytes));
  objectUrls.set(bytes, url);
  return url;
}

/** Keeps the database and the files in IndexedDB, so that they outlive a reload. */
export async function loadPersistence(): Promise<
  Pick<FakeHost, 'databasePersistence' | 'filePersistence'>
> {
  return {
    databasePersistence: {
      initialBytes: await get<Uint8Array>(DATABASE_KEY, databaseStore),
      saveBytes: bytes => set(DATABASE_KEY, bytes, databaseStore),
    },
    filePersistence: {
      initialEntries: await entries<string, StorageEntry>(fileStore),
      saveEntry: (path, entry) => set(path, entry, fileStore),
      deleteEntries: paths => delMany(paths, fileStore),
      createUri,
    },
  };
}

/** Returns a device state that saves itself on every assignment. */
export function loadDeviceState(): DeviceState {
  const savedState = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}');
  return new Proxy<DeviceState>(
    {...DEFAULT_DEVICE_STATE, ...savedState},
    {
      set(state, key, value) {
        Reflect.set(state, key, value);
        localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
        return true;
      },
    },
  );
}

export async function eraseBrowserStorage(): Promise<void> {
  await Promise.all([clear(databaseStore), clear(fileStore)]);
  localStorage.removeItem(DEVICE_STATE_KEY);
}
