import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { NotificationPermissionBanner } from '@/features/reminders/notification-permission-banner';
import { LoadErrorNotice } from '@/features/shared/load-error-notice';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadComingUp } from '@/services/cycles/coming-up';
import { Card } from '@/ui/card';

import { ComingUpRow } from './coming-up-row';

/** Renders nothing when no cycle is due soon. */
export function ComingUpCard(): ReactElement | null {
  const { t } = useLingui();
  const { data: items, isError, refetch } = useServiceQuery(['comingUp'], loadComingUp);
  if (isError) return <LoadErrorNotice onRetry={() => void refetch()} />;
  if (!items || items.length === 0) return null;

  return (
    <Card title={t`Coming up`}>
      {items.map((item, index) => (
        <Fragment key={item.typeId}>
          {index > 0 && <Divider />}
          <ComingUpRow {...item} />
        </Fragment>
      ))}
      {items.some(({ nextReminder }) => nextReminder?.reminder.state === 'failed') && (
        <NotificationPermissionBanner />
      )}
    </Card>
  );
}
