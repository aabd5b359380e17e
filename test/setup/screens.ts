import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

// The Jest preset reports version 1000.0, which Paper takes for 0.0 and so enables an unsupported animation.
Object.assign(Platform.constants.reactNativeVersion, ReactNativeVersion);

configure({ asyncUtilTimeout: 15_000 });

// The app renders in response to real SQLite and file I/O, outside act(). Tests wait with findBy and waitFor.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
