import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/features/shared/routes';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ProgressState } from '@/ui/progress-state';
import { Screen, ScreenFooter, ScreenFrame, ScreenHeader } from '@/ui/screen';

import { AmbiguityQuestion } from './ambiguity-question';
import { PreviewList } from './preview-list';
import { ReadErrorNotice } from './read-error-notice';
import { SourceList } from './source-list';
import { useImportFlow } from './use-import-flow';

export function ImportEntriesScreen({ navigation }: RootScreenProps<'ImportEntries'>): ReactElement {
  const { t } = useLingui();
  const { step, chooseFile, answerQuestion, confirmImport, cancelTask } = useImportFlow();
  const header = { title: t`Import entries`, backButton: 'back' } as const;
  const otherFileLabel = t`Choose another file`;

  switch (step.name) {
    case 'start':
      return (
        <Screen
          {...header}
          footer={
            <Button
              size="large"
              label={step.readError ? otherFileLabel : t`Choose file`}
              onPress={chooseFile}
            />
          }
        >
          {step.readError ? (
            <ReadErrorNotice error={step.readError} />
          ) : (
            <EmptyState
              title={t`Bring your history with you`}
              description={t`Choose an export from one of these apps.`}
            />
          )}
          <SourceList />
        </Screen>
      );
    case 'reading':
      return (
        <Screen {...header}>
          <ProgressState title={t`Reading the file…`} onCancel={cancelTask} />
        </Screen>
      );
    case 'question':
      return (
        <Screen {...header} footer={<Button variant="text" label={otherFileLabel} onPress={chooseFile} />}>
          <AmbiguityQuestion ambiguity={step.ambiguity} onAnswer={(answer) => answerQuestion(step, answer)} />
        </Screen>
      );
    case 'preview': {
      const hasAdditions =
        step.plan.newEntryCount > 0 || step.plan.types.some(({ existingType }) => !existingType);
      return (
        <ScreenFrame>
          <ScreenHeader
            {...header}
            actions={
              hasAdditions && (
                <IconButton icon="folder-open-outline" label={otherFileLabel} onPress={chooseFile} />
              )
            }
          />
          <PreviewList preview={step} />
          <ScreenFooter>
            <WriteErrorNotice error={step.writeError} />
            {hasAdditions ? (
              <Button
                size="large"
                label={step.writeError ? t`Retry` : t({ message: 'Import', comment: 'Button: a verb.' })}
                onPress={() => confirmImport(step)}
              />
            ) : (
              <Button size="large" label={otherFileLabel} onPress={chooseFile} />
            )}
          </ScreenFooter>
        </ScreenFrame>
      );
    }
    case 'importing':
      return (
        <Screen {...header}>
          <ProgressState title={t`Importing…`} ratio={step.ratio} onCancel={cancelTask} />
        </Screen>
      );
    case 'done': {
      const entryCount = step.plan.newEntryCount;
      return (
        <Screen
          {...header}
          footer={<Button size="large" label={t`Done`} onPress={() => navigation.goBack()} />}
        >
          <EmptyState
            icon="check"
            title={t`${plural(entryCount, { one: '# entry imported', other: '# entries imported' })}`}
          >
            <Button variant="secondary" label={otherFileLabel} onPress={chooseFile} />
          </EmptyState>
        </Screen>
      );
    }
  }
}
