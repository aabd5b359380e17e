import { replaceGoal } from '@/database/goal-repository';
import { insertRecordTypes, listRecordTypes, updateRecordType } from '@/database/record-type-repository';
import { listNewestEntries } from '@/database/type-entry-queries';
import type { Goal } from '@/domain/goals/goal';
import {
  normalizeRecordTypeDraft,
  type RecordTypeDraft,
  validateRecordTypeDraft,
} from '@/domain/record-types/record-type-draft';
import { commitWrite } from '@/services/commit-write';
import { getTimestamp } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

export interface RecordTypeInput {
  /** Undefined creates a type. */
  typeId?: string;
  draft: RecordTypeDraft;
  isArchived: boolean;
  goal: Omit<Goal, 'typeId'> | null;
}

export function saveRecordType(
  context: ServiceContext,
  { typeId, draft, isArchived, goal }: RecordTypeInput,
): Promise<void> {
  return commitWrite(context, async (transaction) => {
    const recordTypes = await listRecordTypes(transaction);
    const storedType = recordTypes.find(({ id }) => id === typeId);
    const errors = validateRecordTypeDraft(
      draft,
      recordTypes.filter(({ id }) => id !== typeId).map(({ name }) => name),
    );
    if (errors) throw new Error(`Record type draft is invalid: ${JSON.stringify(errors)}`);
    if (
      storedType &&
      storedType.kind !== draft.kind &&
      (await listNewestEntries(transaction, storedType.id, 1)).length > 0
    ) {
      throw new Error(
        `kind of record type ${storedType.id} cannot change to ${draft.kind} while it has entries`,
      );
    }

    const updatedAt = getTimestamp(context.platform.clock);
    const fields = {
      ...normalizeRecordTypeDraft(draft),
      archivedAt: isArchived ? (storedType?.archivedAt ?? updatedAt) : null,
      updatedAt,
    };
    const id = storedType?.id ?? context.platform.createUuid();
    if (storedType) await updateRecordType(transaction, id, fields);
    else
      await insertRecordTypes(transaction, [
        { ...fields, id, sortOrder: (recordTypes.at(-1)?.sortOrder ?? -1) + 1, createdAt: updatedAt },
      ]);
    await replaceGoal(transaction, id, goal);
  });
}

/** Exchanges the positions of two types. */
export function swapRecordTypes(
  context: ServiceContext,
  [firstId, secondId]: readonly [string, string],
): Promise<void> {
  return commitWrite(context, async (transaction) => {
    const recordTypes = await listRecordTypes(transaction);
    // Renumbering every type also separates types that share a sortOrder.
    for (const [sortOrder, { id }] of recordTypes.entries()) {
      await updateRecordType(transaction, id === firstId ? secondId : id === secondId ? firstId : id, {
        sortOrder,
      });
    }
  });
}
