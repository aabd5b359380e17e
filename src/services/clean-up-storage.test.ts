import { createTestContext } from '@test/create-test-context';

import { cleanUpStorage } from './clean-up-storage';
import { getTemporaryDirectory } from './directories';

it('deletes the temporary directory when the removal of orphaned photos fails', async () => {
  const context = await createTestContext();
  const { files } = context.platform;
  await files.createDirectory(getTemporaryDirectory(files));
  jest.spyOn(files, 'listNames').mockRejectedValue(new Error('EIO'));

  await expect(cleanUpStorage(context)).rejects.toThrow('EIO');

  expect(await files.exists(getTemporaryDirectory(files))).toBe(false);
});
