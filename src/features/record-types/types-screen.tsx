import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordType } from '@/domain/record-types/record-type';
import { useRecordTypes } from '@/features/shared/app-state';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { swapRecordTypes } from '@/services/record-types/save-record-type';
import { Button, IconButton } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { TypeIcon } from '@/ui/type-marker';

import { useEntryCounts } from './use-entry-counts';

interface TypeRowProps {
  recordType: RecordType;
  /** Undefined while loading. */
  entryCount: number | undefined;
  /** Replaces the edit button. */
  controls?: ReactElement;
}

function TypeRow({ recordType, entryCount, controls }: TypeRowProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { secondaryText } = useColors();
  const { id: typeId, name: typeName, kind, unit } = recordType;
  const details = [
    kind === 'count'
      ? t({ message: 'Count', context: 'kind of type' })
      : t({ message: 'Number', context: 'kind of type' }),
    // Isolated, so that a Latin unit does not reorder a right-to-left line.
    unit && `\u2068${unit}\u2069`,
    entryCount !== undefined && t`${plural(entryCount, { one: '# entry', other: '# entries' })}`,
  ];
  return (
    <ListRow
      leading={<TypeIcon marker={recordType} />}
      title={typeName}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('TypeEntries', { typeId })}
      trailing={
        <View style={styles.controls}>
          {controls ?? (
            <IconButton
              icon="pencil-outline"
              color={secondaryText}
              label={t`Edit ${typeName}`}
              onPress={() => navigation.navigate('TypeEditor', { typeId })}
            />
          )}
        </View>
      }
    />
  );
}

export function TypesScreen(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const recordTypes = useRecordTypes();
  const { data: entryCounts } = useEntryCounts();
  const [isReordering, setIsReordering] = useState(false);
  const { mutate: swapTypes, error } = useServiceMutation(swapRecordTypes);
  const activeTypes = recordTypes.filter(({ archivedAt }) => archivedAt === null);
  const archivedTypes = recordTypes.filter(({ archivedAt }) => archivedAt !== null);
  const openNewType = (): void => navigation.navigate('TypeEditor', {});

  const renderMoveButtons = ({ id, name: typeName }: RecordType, index: number): ReactElement => {
    const [previousType, nextType] = [activeTypes[index - 1], activeTypes[index + 1]];
    return (
      <>
        <IconButton
          icon="arrow-up"
          label={t`Move ${typeName} up`}
          disabled={!previousType}
          onPress={() => previousType && swapTypes([id, previousType.id])}
        />
        <IconButton
          icon="arrow-down"
          label={t`Move ${typeName} down`}
          disabled={!nextType}
          onPress={() => nextType && swapTypes([id, nextType.id])}
        />
      </>
    );
  };
  const renderRow = (recordType: RecordType, controls?: ReactElement): ReactElement => (
    <TypeRow
      key={recordType.id}
      recordType={recordType}
      entryCount={entryCounts && (entryCounts[recordType.id] ?? 0)}
      controls={controls}
    />
  );

  const actions = isReordering ? (
    <Button size="compact" label={t`Done`} onPress={() => setIsReordering(false)} />
  ) : (
    <>
      {activeTypes.length > 1 && (
        <IconButton icon="swap-vertical" label={t`Reorder`} onPress={() => setIsReordering(true)} />
      )}
      {recordTypes.length > 0 && (
        <Button
          size="compact"
          icon="plus"
          label={t({ message: 'New', comment: 'Button that creates a type' })}
          accessibilityLabel={t`New type`}
          onPress={openNewType}
        />
      )}
    </>
  );

  return (
    <Screen title={t`Types`} actions={actions} banner={error && <WriteErrorNotice error={error} />}>
      {recordTypes.length === 0 && (
        <EmptyState
          title={t`Create a type to start logging`}
          description={t`A type is anything you keep track of: a symptom, a habit, a number, your pet's care.`}
          action={{ label: t`Create a type`, onPress: openNewType }}
        />
      )}
      {activeTypes.length > 0 && (
        <RowGroup>
          {activeTypes.map((recordType, index) =>
            renderRow(recordType, isReordering ? renderMoveButtons(recordType, index) : undefined),
          )}
        </RowGroup>
      )}
      {archivedTypes.length > 0 && (
        <RowGroup title={t`Archived`}>{archivedTypes.map((recordType) => renderRow(recordType))}</RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', marginEnd: -SPACING.sm } });
