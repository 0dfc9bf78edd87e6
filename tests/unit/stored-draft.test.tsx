import { renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { SessionContext } from '@/hooks/app/use-session';
import { useStoredDraft } from '@/hooks/app/use-stored-draft';
import { DraftStore } from '@/services/storage/DraftStore';
import { UserStorage } from '@/services/storage/UserStorage';

async function launchWithDraft(schema = z.string()) {
  const draftStore = new DraftStore(new UserStorage('user-maya'));
  await draftStore.loadDrafts();
  const wrapper = (props) => <SessionContext value={{ draftStore }} {...props} />;
  return renderHook(() => useStoredDraft('message', schema), { wrapper }).result.current;
}

test('returns the saved draft after a restart', async () => {
  (await launchWithDraft()).saveDraft('See you at 7');

  expect((await launchWithDraft()).initialValue).toBe('See you at 7');
});

test('returns undefined after removeDraft', async () => {
  const draft = await launchWithDraft();
  draft.saveDraft('See you at 7');

  draft.removeDraft();

  expect((await launchWithDraft()).initialValue).toBeUndefined();
});

test('returns undefined for a draft that does not match schema', async () => {
  (await launchWithDraft()).saveDraft('See you at 7');

  expect((await launchWithDraft(z.number())).initialValue).toBeUndefined();
});
