import path from 'node:path';
import { parseArgs } from 'node:util';

/** Returns the command's only argument as an absolute path. */
export function parsePathArgument(usage: string): string {
  const [argument, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!argument || extraArguments.length > 0) throw new Error(`Usage: ${usage}`);
  return path.resolve(argument);
}
