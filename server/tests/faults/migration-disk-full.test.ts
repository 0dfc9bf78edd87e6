import { statfsSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { openDatabase } from '../../src/database/connection';
import { createTemporaryDirectory } from '../support/test-server';

vi.mock('node:fs', async (importOriginal) => ({
  ...(await importOriginal()),
  statfsSync: vi.fn(),
}));
// Drizzle throws this message when a migration fills the disk.
vi.mock('drizzle-orm/better-sqlite3/migrator', () => ({
  migrate() {
    throw new Error("Failed to run the query 'ROLLBACK'");
  },
}));

test.each([
  { bavail: 0, expectedMessage: 'No space left' },
  { bavail: 1000, expectedMessage: 'ROLLBACK' },
])('reports $expectedMessage for a failed migration with $bavail free blocks', (testCase) => {
  statfsSync.mockReturnValue({ bavail: testCase.bavail, bsize: 4096 });

  expect(() => openDatabase(createTemporaryDirectory())).toThrow(testCase.expectedMessage);
});
