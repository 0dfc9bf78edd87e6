import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from './test-server';

const COPY_SCRIPT = 'fs.cpSync(process.argv[1], process.argv[2], { recursive: true })';

/** Returns the bytes of every file under the data directory, concatenated. */
export function readDataFiles({ dataDirectory }) {
  // Closing the database file in this process would release the server's POSIX locks on it.
  const copyDirectory = createTemporaryDirectory();
  execFileSync(process.execPath, ['-e', COPY_SCRIPT, dataDirectory, copyDirectory]);
  return Buffer.concat(
    readdirSync(copyDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(path.join(entry.parentPath, entry.name))),
  );
}
