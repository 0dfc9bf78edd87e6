export { hashId } from '@/server/src/shared/id-hash';

export function selectByHash<Options extends readonly [unknown, ...unknown[]]>(
  options: Options,
  hash: number,
): Options[number] {
  return options[hash % options.length];
}
