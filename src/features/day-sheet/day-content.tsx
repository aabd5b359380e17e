import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalEvent } from '@/domain/calendar-import/imported-event';
import { isPeriod } from '@/domain/entries/entry';
import { EntryRow, entryRowStyles } from '@/features/entries/entry-row';
import { useFormat } from '@/i18n/localization-context';
import type { CalendarContent } from '@/services/calendar/load-calendar';
import { Illustration } from '@/ui/illustration';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { IconTile } from '@/ui/type-marker';

function EventRow({ event }: { event: LocalEvent }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const details = [
    isPeriod(event) && format.dateRange(event, 'monthDay'),
    event.time ? format.time(event.time) : t`All day`,
    event.sourceTitle,
  ];
  return (
    <View accessible style={entryRowStyles.row}>
      <IconTile color={event.color}>
        <View style={[styles.eventMark, { borderColor: event.color }]} />
      </IconTile>
      <View style={layout.fill}>
        <Text variant="subheading" numberOfLines={3}>
          {event.title}
        </Text>
        <Text variant="detail" tone="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

export function DayContent({ content: { entries, events } }: { content: CalendarContent }): ReactElement {
  const { t } = useLingui();
  if (entries.length === 0 && events.length === 0) {
    return (
      <View style={[layout.center, styles.empty]}>
        <Illustration scale={0.7} />
        <Text
          variant="detail"
          tone="secondaryText"
          style={layout.centerText}
        >{t`Nothing logged on this day`}</Text>
      </View>
    );
  }
  return (
    <View>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  eventMark: { width: 13, height: 13, borderRadius: 4, borderWidth: 2 },
  empty: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.md },
});
