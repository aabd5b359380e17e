import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/app';
import { openRuntime } from '@/app/runtime';

import type { TestContext } from './create-test-context';
import { createTestPlatform, type TestPlatform } from './create-test-platform';
import { type SeedData, seedDatabase } from './seed-database';

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders App as it is, with no seeding and no waiting. */
export async function mountApp(platform: TestPlatform): Promise<void> {
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <App platform={platform} />
    </SafeAreaProvider>,
  );
}

/** Renders the whole app on a database that holds `data`, and waits for its first screen. */
export async function renderApp(data: SeedData = {}, platform = createTestPlatform()): Promise<TestContext> {
  const { context } = await openRuntime(platform);
  await seedDatabase(context.database, data);
  await mountApp(platform);
  await screen.findAllByRole('button');
  return { ...context, platform };
}

/** Waits for the control with this accessible name and presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the field with this label and replaces its text. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Two taps with no render between them. */
export async function pressTwice(element): Promise<void> {
  const event = {
    currentTarget: element,
    target: element,
    nativeEvent: {},
    stopPropagation: () => undefined,
  };
  await act(async () => {
    element.props.onClick(event);
    element.props.onClick(event);
  });
}
