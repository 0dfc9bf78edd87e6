import { IdempotencyKeys } from '@/services/api/IdempotencyKeys';

const FOLLOW = { method: 'post', url: '/follows', body: { followeeId: 'user-priya' } };

test('reuses an unconfirmed key after an unrelated write', () => {
  const keys = new IdempotencyKeys();
  const firstKey = keys.acquireKey(FOLLOW);

  keys.acquireKey({ method: 'post', url: '/notifications/read' });

  expect(keys.acquireKey(FOLLOW)).toBe(firstKey);
});

test('creates a new key after releaseKey', () => {
  const keys = new IdempotencyKeys();
  const firstKey = keys.acquireKey(FOLLOW);

  keys.releaseKey(firstKey);

  expect(keys.acquireKey(FOLLOW)).not.toBe(firstKey);
});

test.each([
  { method: 'delete', url: '/follows/user-priya' },
  { method: 'post', url: '/blocks' },
])('creates a new key for a follow that $method $url has undone', (undoingWrite) => {
  const keys = new IdempotencyKeys();
  const firstKey = keys.acquireKey(FOLLOW);

  keys.acquireKey(undoingWrite);

  expect(keys.acquireKey(FOLLOW)).not.toBe(firstKey);
});
