import { screen } from '@testing-library/react-native';

import { buildRecordType } from '@test/builders';
import { press, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });

it('logs today with one tap', async () => {
  await renderApp({ recordTypes: [walk] });

  await press('Log Walk');

  expect(
    await screen.findByRole('button', { name: 'Thursday, January 21, 2027, Today, Walk' }),
  ).toBeOnTheScreen();
});
