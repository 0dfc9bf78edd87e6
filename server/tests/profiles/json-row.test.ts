import { expect, test } from 'vitest';

import { selectJsonRow } from '../../src/database/json-row';
import { profiles } from '../../src/database/schema/profiles';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

test.each([
  { isRoomFurnished: null, acceptedGenders: [], bio: '["text"]' },
  { isRoomFurnished: true, acceptedGenders: ['woman'], bio: '"Zoë" \\ \n 🏠' },
  { isRoomFurnished: false, roomRent: 100_000_000, bio: '' },
])('selectJsonRow equals a plain select of %j', async (values) => {
  const server = await startTestServer();
  const { database } = server.context;
  createTestUser(server);
  database.update(profiles).set(values).run();

  const { jsonRow, plainRow } = database
    .select({ jsonRow: selectJsonRow(profiles), plainRow: profiles })
    .from(profiles)
    .get();

  expect(jsonRow).toStrictEqual(plainRow);
});
