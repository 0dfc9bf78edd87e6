import { getTableName } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { findPhotoFile, writePhotoFile } from '../../src/lib/photo-files';
import { USER_DATA_DECLARATIONS } from '../../src/user-data/declarations';
import { uploadPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const USER_TABLES_QUERY = `
  SELECT name FROM sqlite_schema AS tables
  WHERE type = 'table' AND (
    EXISTS (SELECT 1 FROM pragma_foreign_key_list(tables.name) WHERE "table" = 'users')
    OR EXISTS (
      SELECT 1 FROM pragma_table_info(tables.name) WHERE name LIKE '%user_id%' OR name = 'host_id'
    )
  )`;

test('declares every table that has a user id', async () => {
  const { database } = (await startTestServer()).context;
  const declaredNames = USER_DATA_DECLARATIONS.flatMap(({ tables }) => tables.map(getTableName));

  const tableNames = database.$client.prepare(USER_TABLES_QUERY).pluck().all();

  expect(tableNames).toContain('follows');
  expect(tableNames.filter((name) => !declaredNames.includes(name))).toEqual([]);
});

test('keeps the other photo files of a user whose profile photo is replaced', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  const jpeg = Buffer.from('other photo');
  writePhotoFile(server.context, user.userId, 'other-photo', jpeg);

  await uploadPhoto(user);
  await uploadPhoto(user);

  expect(await findPhotoFile(server.context, user.userId, 'other-photo')).toEqual(jpeg);
});
