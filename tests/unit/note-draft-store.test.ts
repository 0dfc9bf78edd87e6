import { createApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiErrors';
import { NoteDraftStore } from '@/services/notes/NoteDraftStore';
import { UserStorage } from '@/services/storage/UserStorage';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';

function createStore(notesByUserId = {}) {
  const server = createInMemoryApi({ notesByUserId });
  const store = new NoteDraftStore({
    api: createApiClient({ apiUrl: 'https://api.example.com', httpAdapter: server.httpAdapter }),
    storage: new UserStorage('user-maya'),
    onSaved: async () => {},
  });
  return { server, store, notesByUserId };
}

function createDraft(text, shouldAppend = false) {
  return { text, shouldAppend };
}

test('removes a draft from storage once the server has it', async () => {
  const { store, notesByUserId } = createStore();
  store.setDraft('theo', createDraft('Night owl'));
  await store.sendDrafts();

  const nextStore = createStore().store;
  await nextStore.loadDrafts();

  expect(notesByUserId).toEqual({ theo: 'Night owl' });
  expect(nextStore.getDraft('theo')).toBeUndefined();
});

test('appends to a saved note that had not loaded when the draft was written', async () => {
  const { store, notesByUserId } = createStore({ theo: 'Met in May' });
  store.setDraft('theo', createDraft('Night owl', true));

  await Promise.all([store.sendDrafts(), store.sendDrafts()]);

  expect(notesByUserId).toEqual({ theo: 'Met in May\nNight owl' });
});

test('keeps a draft that changed while its request was in flight', async () => {
  const { server, store } = createStore();
  store.setDraft('theo', createDraft('Night'));
  server.setHandler('put', '/notes/{userId}', ({ body }) => {
    store.setDraft('theo', createDraft('Night owl'));
    return body;
  });

  await store.sendDrafts();

  expect(store.getDraft('theo').text).toBe('Night owl');
});

test('does not send a locked draft', async () => {
  const { store, notesByUserId } = createStore();
  store.lockDraft('theo');
  store.setDraft('theo', createDraft('Night'));

  await store.sendDrafts();

  expect(notesByUserId).toEqual({});
});

test('sends 500 astral code points and keeps 501 as a draft', async () => {
  const { store, notesByUserId } = createStore();
  store.setDraft('priya', createDraft('🐈'.repeat(501)));
  store.setDraft('theo', createDraft('🐈'.repeat(500)));

  await store.sendDrafts();

  expect(Object.keys(notesByUserId)).toEqual(['theo']);
  expect(store.getDraft('priya')).toBeDefined();
});

test.each([
  { status: 500, code: 'INTERNAL_ERROR', expectedText: 'Night owl' },
  { status: 404, code: undefined, expectedText: 'Night owl' },
  { status: 404, code: 'PROFILE_NOT_FOUND', expectedText: undefined },
])('leaves the draft $expectedText after $status $code', async ({ status, code, expectedText }) => {
  const { server, store } = createStore();
  store.setDraft('theo', createDraft('Night owl'));
  server.setHandler('put', '/notes/{userId}', () => {
    throw new ApiError(status, { code });
  });

  await store.sendDrafts();

  expect(store.getDraft('theo')?.text).toBe(expectedText);
});
