import { expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';
import { createTestUsers, fetchJson } from '../support/test-users';

async function setUpNote() {
  const [author, subject, otherUser] = createTestUsers(await startTestServer(), 3);
  const notePath = `/notes/${subject.userId}`;
  const saveNote = (text) => author.api.put(notePath).send({ text });
  await saveNote('Bakes bread').set('Idempotency-Key', 'note-1').expect(200);
  return { author, subject, otherUser, notePath, saveNote };
}

test('returns a note to its author only', async () => {
  const { author, subject, otherUser, notePath } = await setUpNote();

  expect(await fetchJson(author, notePath)).toEqual({ text: 'Bakes bread' });
  expect(await fetchJson(otherUser, notePath)).toEqual({ text: '' });
  expect(await fetchJson(subject, `/notes/${author.userId}`)).toEqual({ text: '' });
});

test('omits a note from the export of its subject', async () => {
  const { subject } = await setUpNote();

  expect(JSON.stringify(await fetchJson(subject, '/me/export'))).not.toContain('Bakes bread');
});

test.each([
  ['multiline text', 'Has a cat\n<b>Free in May</b>'],
  ['500 code points', '🐈'.repeat(500)],
  ['empty text', ''],
])('replaces a note with %s', async (_description, text) => {
  const { author, notePath, saveNote } = await setUpNote();

  await saveNote(text).expect(200);

  expect(await fetchJson(author, notePath)).toEqual({ text });
});

test('returns 422 and keeps the saved note for 501 characters', async () => {
  const { author, notePath, saveNote } = await setUpNote();

  await saveNote('x'.repeat(501)).expect(422);

  expect(await fetchJson(author, notePath)).toEqual({ text: 'Bakes bread' });
});

test('keeps the newer text when an older save is replayed', async () => {
  const { saveNote } = await setUpNote();
  await saveNote('Bakes sourdough').expect(200);

  const { body } = await saveNote('Bakes bread').set('Idempotency-Key', 'note-1').expect(200);

  expect(body).toEqual({ text: 'Bakes sourdough' });
});

test('returns 404 for a note about a user who blocked the author', async () => {
  const { author, subject, notePath, saveNote } = await setUpNote();

  await subject.api.post('/blocks').send({ targetId: author.userId }).expect(204);

  expect((await author.api.get(notePath)).status).toBe(404);
  expect((await saveNote('Has a cat')).status).toBe(404);
});
