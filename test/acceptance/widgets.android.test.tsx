import { act, screen, waitFor } from '@testing-library/react-native';

import { openRuntime } from '@/app/runtime';
import { createWidgetTaskHandler } from '@/features/widgets/widget-task-handler';
import { buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeDeepLinks } from '@test/fakes/fake-deep-links';
import { enterText, press, renderApp } from '@test/render-app';
import { getNodeByLabel, getWidgetText } from '@test/widget-queries';

const walk = buildRecordType({ name: 'Walk' });
const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });

async function renderAppWithWidget(widgetName) {
  const { platform } = await renderApp({ recordTypes: [walk, weight] });
  const host = platform.widgets;
  host.registerTaskHandler(createWidgetTaskHandler(platform, () => openRuntime(platform)));
  const widget = await act(() => host.addWidget(widgetName, { width: 344, height: 400 }));
  const getTree = () => host.treesByWidgetId.get(widget.id).light;
  const click = (label) => act(() => host.clickNode(widget, getNodeByLabel(getTree(), label)));
  return { platform, getTree, click };
}

function renderAppFromLink(url) {
  return renderApp({ recordTypes: [walk] }, createTestPlatform({ deepLinks: new FakeDeepLinks(url) }));
}

it('acceptance check 3: the today widget shows a logged number with its unit', async () => {
  const { getTree } = await renderAppWithWidget('TodayWidget');

  await press('Log Weight');
  await enterText(/^Value/, '65');
  await press('Save');

  await waitFor(() => expect(getWidgetText(getTree())).toContain('Weight 65 kg'));
});

it('shows an entry from a widget chip in the open app', async () => {
  const { click } = await renderAppWithWidget('TodayWidget');

  await click('Log Walk');

  expect(await screen.findByRole('button', { name: /January 21, 2027, Today, Walk$/ })).toBeOnTheScreen();
});

it('redraws the widgets when the app returns in another language', async () => {
  const { platform, getTree } = await renderAppWithWidget('MonthWidget');

  await act(() => platform.lifecycle.setState('background'));
  platform.locale.preferences = { ...platform.locale.preferences, languageTags: ['fr-FR'] };
  await act(() => platform.lifecycle.setState('active'));

  await waitFor(() => expect(getWidgetText(getTree())).toMatch(/^janvier 2027/));
});

it('opens the date of a clicked cell in the running app', async () => {
  const { platform, click } = await renderAppWithWidget('MonthWidget');

  await click('February 3');
  await act(() => platform.deepLinks.openUrl(platform.widgets.openedUris[0]));

  expect(await screen.findByText('Wednesday, Feb 3')).toBeOnTheScreen();
});

it('opens the date of a link from a cold start', async () => {
  await renderAppFromLink('patterncalendar://day/2027-01-05');

  expect(await screen.findByText('Tuesday, Jan 5')).toBeOnTheScreen();
});

it('opens today for a malformed link', async () => {
  await renderAppFromLink('patterncalendar://day/2027-02-30');

  expect(await screen.findByText('Thursday, Jan 21')).toBeOnTheScreen();
});
