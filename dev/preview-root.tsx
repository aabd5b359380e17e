import { type ReactElement, useState } from 'react';

import { App } from '@/app/app';

import type { PreviewPlatform } from './create-preview-platform';
import { PhoneFrame } from './phone-frame';
import { WidgetPreview } from './widget-preview';

/** Shows the app, or a home screen with the widgets until a tap on one launches the app. */
export function PreviewRoot({
  platform,
  initialView,
}: {
  platform: PreviewPlatform;
  initialView: string | null;
}): ReactElement {
  const [view, setView] = useState(initialView);
  const launchApp = (uri: string): void => {
    platform.deepLinks.setInitialUrl(uri);
    setView(null);
  };
  if (view === 'widgets') return <WidgetPreview host={platform.widgets} onOpenUri={launchApp} />;
  return (
    <PhoneFrame platform={platform}>
      <App platform={platform} />
    </PhoneFrame>
  );
}
