import { Platform } from 'react-native';

import { expoWidgetHost } from './widget-host';

// The library reads this when it loads.
jest.mock('react-native/Libraries/Utilities/Platform', () => ({
  __esModule: true,
  default: jest.requireActual('react-native/Libraries/Utilities/Platform.ios').default,
}));

it('loads on iOS with no native widget module, and lists no widgets', async () => {
  expoWidgetHost.registerTaskHandler(async () => {});

  expect({ os: Platform.OS, widgets: await expoWidgetHost.listWidgets() }).toEqual({
    os: 'ios',
    widgets: [],
  });
});
