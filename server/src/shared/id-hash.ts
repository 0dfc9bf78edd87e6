const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the unsigned 32-bit FNV-1a hash of an ASCII id. */
export function hashId(id: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (const character of id) hash = Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME);
  return hash >>> 0;
}
