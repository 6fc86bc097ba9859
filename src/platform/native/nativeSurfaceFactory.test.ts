import {Skia} from '@shopify/react-native-skia';
import {nativeSurfaceFactory} from './nativeSurfaceFactory';

test('a failed allocation throws an error that names the size', () => {
  jest.spyOn(Skia.Surface, 'MakeOffscreen').mockReturnValue(null);
  expect(() => nativeSurfaceFactory.createSurface(4096, 3072)).toThrow('4096×3072 px');
});
