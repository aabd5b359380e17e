import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import type { BackupCounts } from '@/domain/backup/backup-manifest';
import type { Clock } from '@/platform/clock';
import { Button } from '@/ui/button';
import type { Action } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import type { RestoreFlow } from './use-restore-flow';

export interface StepProps {
  flow: RestoreFlow;
  clock: Clock;
  /** Undefined when the current data cannot be read. */
  currentCounts?: BackupCounts;
  /** True on the recovery screen, which has no navigator and moves the unreadable database aside. */
  isRecovery?: boolean;
}

interface StepScreenProps extends StepProps {
  action?: Action;
  children: ReactNode;
}

/** The frame of a restore step. With no navigator, Cancel replaces the back button. */
export function StepScreen({ flow, isRecovery, action, children }: StepScreenProps): ReactElement {
  const { t } = useLingui();
  const footer = action && (
    <>
      <Button size="large" isLoading={flow.isPicking} {...action} />
      {isRecovery && <Button variant="text" label={t`Cancel`} onPress={flow.cancel} />}
    </>
  );
  return (
    <Screen title={t`Restore backup`} backButton={isRecovery ? undefined : 'back'} footer={footer}>
      {children}
    </Screen>
  );
}
