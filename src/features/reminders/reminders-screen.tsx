import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import type { ReminderGroups } from '@/domain/reminders/group-reminders';
import { useToday } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadReminderGroups } from '@/services/reminders/load-reminders';
import { CardListItem, CardListTitle } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { ScreenFrame, ScreenHeader } from '@/ui/screen';

import { ExactAlarmNotice } from './exact-alarm-notice';
import { NotificationPermissionBanner } from './notification-permission-banner';
import { ReminderRow } from './reminder-row';

function NoReminders(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <EmptyState
      title={t`No reminders yet`}
      description={t`Turn on Reminder in any entry.`}
      action={{ label: t`New entry`, onPress: () => navigation.navigate('EntryEditor', { date: today }) }}
    />
  );
}

function ReminderList({ upcoming, ended }: ReminderGroups): ReactElement {
  const { t } = useLingui();
  const sections = [
    { key: 'upcoming', title: t({ message: 'Upcoming', context: 'reminders' }), data: upcoming },
    { key: 'ended', title: t({ message: 'Ended', context: 'reminders' }), data: ended },
  ];
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ reminder }) => reminder.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={layout.screenContent}
      ListEmptyComponent={NoReminders}
      ListHeaderComponent={
        upcoming.length > 0 ? (
          <View style={layout.stack}>
            <NotificationPermissionBanner />
            <ExactAlarmNotice />
          </View>
        ) : undefined
      }
      renderSectionHeader={({ section }) => <CardListTitle>{section.title}</CardListTitle>}
      renderItem={({ item, index, section }) => (
        <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <ReminderRow {...item} />
        </CardListItem>
      )}
    />
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useLingui();
  const query = useServiceQuery(['reminders'], loadReminderGroups);
  return (
    <ScreenFrame>
      <ScreenHeader title={t`Reminders`} backButton="back" />
      <QueryView query={query}>{(groups) => <ReminderList {...groups} />}</QueryView>
    </ScreenFrame>
  );
}
