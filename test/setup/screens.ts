import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// The app renders in response to real SQLite and file I/O, outside act(). Tests wait with findBy and waitFor.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
