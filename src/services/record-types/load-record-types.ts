import { listRecordTypes } from '@/database/record-type-repository';
import type { RecordType } from '@/domain/record-types/record-type';
import type { ServiceContext } from '@/services/service-context';

export function loadRecordTypes(context: ServiceContext): Promise<RecordType[]> {
  return listRecordTypes(context.database);
}
