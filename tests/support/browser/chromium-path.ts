import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it uses less CPU than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromiumPath(): string {
  const searchDirectories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.HOUSEWARM_CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      searchDirectories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set HOUSEWARM_CHROMIUM_PATH.');
  }
  return chromiumPath;
}
