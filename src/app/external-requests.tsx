import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Snackbar } from 'react-native-paper';

import type { LocalDate } from '@/domain/dates/local-date';
import { parseDayLink } from '@/domain/links/day-link';
import { useIsLocked } from '@/features/app-lock/app-lock-gate';
import { useServiceContext, useSettings } from '@/features/shared/app-state';
import { getToday } from '@/services/current-time';
import { handleNotificationResponse } from '@/services/reminders/handle-notification-response';
import { runInBackground } from '@/services/run-in-background';

/** Opens the date that a widget link or a notification asks for, once the app is unlocked and set up. */
export function ExternalRequests(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { onboarded } = useSettings();
  const canNavigate = !useIsLocked() && onboarded;
  // An object, so that two requests for one date are two states.
  const [request, setRequest] = useState<{ date: LocalDate } | null>(null);
  const [hasActionFailed, setHasActionFailed] = useState(false);
  const handledRequest = useRef(request);

  useEffect(() => {
    const { clock, deepLinks, notifications } = context.platform;
    const requestDate = (date: LocalDate | null): void => void (date && setRequest({ date }));
    const openUrl = (url: string | null): void =>
      requestDate(url === null ? null : parseDayLink(url, getToday(clock)));
    void runInBackground('read initial URL', () => deepLinks.getInitialUrl().then(openUrl));
    const unsubscribeFromLinks = deepLinks.subscribe(openUrl);
    const unsubscribeFromResponses = notifications.subscribeToResponses(
      (response) =>
        void handleNotificationResponse(context, response).then(requestDate, () => setHasActionFailed(true)),
    );
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromResponses();
    };
  }, [context]);

  useEffect(() => {
    if (!canNavigate || !request || request === handledRequest.current) return;
    handledRequest.current = request;
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Calendar', params: request }));
  }, [canNavigate, request, navigation]);

  return (
    <Snackbar
      visible={hasActionFailed}
      onDismiss={() => setHasActionFailed(false)}
    >{t`Couldn't save`}</Snackbar>
  );
}
