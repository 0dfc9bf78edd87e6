import { cacheMessage } from '@/hooks/messages/message-cache';
import { ApiError } from '@/services/api/ApiErrors';
import type { WriteKind } from '@/services/write-queue/WriteKind';

export const messageWrite: WriteKind<{ userId: string; text: string }> = {
  name: 'message',
  getLane: ({ userId }) => `conversation/${userId}`,
  async send({ id, payload: { userId, text } }, { api, recordCache }) {
    const message = await api.post('/conversations/{userId}/messages', {
      path: { userId },
      body: { id, text },
    });
    cacheMessage(recordCache.queryClient, userId, message);
  },
  describeRefusal: () => 'Your message wasn’t sent.',
  // An ended conversation shows no messages.
  shouldKeepRefused: (error) => !(error instanceof ApiError && error.code === 'PROFILE_NOT_FOUND'),
};
