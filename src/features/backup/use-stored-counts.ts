import type { UseQueryResult } from '@tanstack/react-query';

import type { BackupCounts } from '@/domain/backup/backup-manifest';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadStoredCounts } from '@/services/backup/backup-status';

export function useStoredCounts(): UseQueryResult<BackupCounts> {
  return useServiceQuery(['storedCounts'], loadStoredCounts);
}
