import {Skia} from '@shopify/react-native-skia';
import {AppState} from 'react-native';
import {nativeSurfaceFactory} from './nativeSurfaceFactory';

beforeEach(() => {
  // Every GPU allocation fails.
  jest.spyOn(Skia.Surface, 'MakeOffscreen').mockReturnValue(null);
});

test('a failed allocation throws an error that names the size', () => {
  AppState.currentState = 'active';
  expect(() => nativeSurfaceFactory.createSurface(4096, 3072)).toThrow('4096×3072 px');
});

test.each(['inactive', 'background'] as const)('iOS draws without the GPU while %s', state => {
  AppState.currentState = state;
  const surface = nativeSurfaceFactory.createSurface(8, 6);
  expect(surface.width()).toBe(8);
  surface.dispose();
});
