import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {convertPathToUri} from './filePaths';
import {nativeFileStorage} from './nativeFileStorage';
import {nativeImagePicker} from './nativeImagePicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/reactNativeFs'),
);
jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../test/native/reactNativeBlobUtil'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const {cacheDirectory, listDirectory, readText, writeText} = nativeFileStorage;

/** Picks one photo whose content is `name`. As on Android, the library leaves a second copy. */
async function pickPhoto(name: string) {
  const path = `${cacheDirectory}/rn_image_picker_lib_temp_${name}.jpg`;
  await writeText(path, name);
  await writeText(`${cacheDirectory}/rn_image_picker_lib_temp_${name}-copy.jpg`, name);
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [{uri: convertPathToUri(path)}]});
  const result = await nativeImagePicker.pickPhotos(20);
  return result.status === 'picked' ? result.paths : [];
}

beforeEach(() => {
  jest.mocked(launchCamera).mockReset();
  jest.mocked(request).mockResolvedValue('granted');
});

test('a percent-encoded URI becomes a readable path', async () => {
  const paths = await pickPhoto('page 1');
  expect(await Promise.all(paths.map(readText))).toEqual(['page 1']);
});

test("the library's second copy is deleted", async () => {
  await pickPhoto('first');
  expect(await listDirectory(cacheDirectory)).toHaveLength(1);
});

test('a later pick keeps the photos of an earlier one', async () => {
  const paths = await pickPhoto('first');
  await pickPhoto('second');
  expect(await Promise.all(paths.map(readText))).toEqual(['first']);
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{assets: []}, 'cancelled'],
  [{errorCode: 'permission' as const}, 'permissionDenied'],
  [{errorCode: 'camera_unavailable' as const}, 'cameraUnavailable'],
])('the response %j is reported as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await nativeImagePicker.takePhoto()).toEqual({status});
});

test('the camera does not open without permission', async () => {
  jest.mocked(request).mockResolvedValue('blocked');
  expect(await nativeImagePicker.takePhoto()).toEqual({status: 'permissionDenied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test("any other error rejects with the library's message", async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({errorCode: 'others', errorMessage: 'Unsupported file type'});
  await expect(nativeImagePicker.pickPhotos(20)).rejects.toThrow('Unsupported file type');
});
