/* global afterEach, beforeEach, jest */
const {cleanupAsync} = require('@testing-library/react-native/pure');

const {resetStores} = require('./storeRegistry');

// zrender reads `self` at import.
global.self = global;

jest.mock('expo-image', () => ({Image: require('react-native').Image}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const {registerStore} = require('./storeRegistry');
  const createRegisteredStore = initializer => registerStore(zustand.create(initializer));
  return {
    ...zustand,
    create: initializer =>
      initializer ? createRegisteredStore(initializer) : createRegisteredStore,
  };
});

// Stores reset before a test rather than after, when the previous tree is already unmounted.
beforeEach(resetStores);

// The library's own cleanup yields to the event loop first, where a timer of the tree would update
// it outside `act`.
afterEach(cleanupAsync);
