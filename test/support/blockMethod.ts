import {act} from '@testing-library/react-native';

/** Delays every later call of the async method `name` until the returned function is called. */
export function blockMethod<Name extends string>(
  target: Record<Name, (...parameters: never[]) => Promise<unknown>>,
  name: Name,
): () => Promise<void> {
  const original = target[name];
  let unblock: () => void;
  const barrier = new Promise<void>(resolve => (unblock = resolve));
  target[name] = (...parameters) => barrier.then(() => original(...parameters));
  return () => act(async () => unblock());
}
