import { format } from 'node:util';
import { cleanup, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Node has these and Hermes does not.
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}

configure({ asyncUtilTimeout: 10_000 });

let consoleErrors;

beforeEach(() => {
  // The store and sync update screens on their own, as they do on a phone, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleErrors = [];
  console.error = (...parts) => consoleErrors.push(format(...parts));
});

afterEach(async () => {
  await cleanup();
  jest.clearAllTimers();
  expect(consoleErrors).toEqual([]);
});
