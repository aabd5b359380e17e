import { openServiceContext, type ServiceContext } from '@/services/service-context';

import { createTestPlatform, type TestPlatform } from './create-test-platform';
import { seedDatabase, type SeedData } from './seed-database';

export type TestContext = ServiceContext & { platform: TestPlatform };

export async function createTestContext(
  data: SeedData = {},
  platform = createTestPlatform(),
): Promise<TestContext> {
  const context = await openServiceContext(platform);
  await seedDatabase(context.database, data);
  return { ...context, platform };
}
