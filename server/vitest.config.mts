import { readdirSync, readFileSync } from 'node:fs';

import { defineConfig } from 'vitest/config';

const TEST_PATHS = readdirSync('tests', { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.test.ts'))
  .map((fileName) => `tests/${fileName.replaceAll('\\', '/')}`);

/** Loading the server takes longer than most test files, so only a file with vi.mock reloads it. */
function createProject(name: string, isolate: boolean) {
  const include = TEST_PATHS.filter(
    (testPath) => readFileSync(testPath, 'utf8').includes('vi.mock(') === isolate,
  );
  return {
    test: {
      name,
      include,
      isolate,
      restoreMocks: true,
      expect: { poll: { timeout: 30_000 } },
      testTimeout: 300_000,
      hookTimeout: 120_000,
    },
  };
}

export default defineConfig({
  test: { projects: [createProject('shared', false), createProject('isolated', true)] },
});
