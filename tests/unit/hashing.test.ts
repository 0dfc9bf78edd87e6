import { hashId, selectByHash } from '@/utils/text/hashing';

test.each([
  ['', 0x811c9dc5],
  ['a', 0xe40c292c],
  ['foobar', 0xbf9cf968],
])('hashId returns the FNV-1a test vector for "%s"', (id, expectedHash) => {
  expect(hashId(id)).toBe(expectedHash);
});

test('selectByHash wraps the hash around the options', () => {
  expect(selectByHash(['first', 'second', 'third'], 7)).toBe('second');
});
