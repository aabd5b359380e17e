import type { JSX } from 'react';

import { FONT_SIZE, SPACING } from '@/ui/tokens';

import { WIDGET_MESSAGES, WidgetCard, type WidgetEnvironment, WidgetText } from './widget-parts';

/** Replaces either widget when the database cannot be read, so that no out-of-date drawing remains. */
export function UnavailableWidget({ environment }: { environment: WidgetEnvironment }): JSX.Element {
  const message = environment.i18n._(WIDGET_MESSAGES.locked);
  return (
    <WidgetCard
      environment={environment}
      style={{ padding: SPACING.lg, alignItems: 'center', justifyContent: 'center' }}
      clickAction="OPEN_APP"
      accessibilityLabel={message}
    >
      <WidgetText
        text={message}
        color={environment.colors.secondaryText}
        fontSize={FONT_SIZE.label}
        textAlign="center"
        maxLines={3}
      />
    </WidgetCard>
  );
}
