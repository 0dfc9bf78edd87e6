import { isDeletionConfirmed } from '@/utils/account/deletion-confirmation';

test.each(['DELETE', 'delete', 'Delete ', ' delete. ', '“DELETE”', 'ＤＥＬＥＴＥ', 'DELETE\u200b'])(
  'accepts %j',
  (text) => {
    expect(isDeletionConfirmed(text)).toBe(true);
  },
);

test.each(['', 'DELET', 'deleted', 'don’t delete'])('rejects %j', (text) => {
  expect(isDeletionConfirmed(text)).toBe(false);
});
