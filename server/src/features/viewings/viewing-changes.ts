import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { viewings } from '../../database/schema/messages';
import { ApiError, assertNoFieldErrors } from '../../lib/api-error';
import {
  areBothSeekers,
  getViewingNoun,
  validateViewing,
  type ViewingAction,
} from '../../shared/viewings';
import type { AppContext } from '../app-context';
import { assertMutualFollow } from '../messages/message-delivery';
import type { Viewing } from '../messages/message-records';
import { getAccessibleRecord } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { cancelViewing } from './viewing-cancellation';
import { sendAcceptanceMail } from './viewing-mail';
import { applyViewingAction, getOwnViewing, matchPairViewings } from './viewing-records';

type ViewingInput = {
  startsAt: number;
  timeZone: string;
  address?: string | null;
  videoUrl?: string | null;
};

/** Returns the id of the new viewing. */
export function suggestViewing(
  context: AppContext,
  viewer: Viewer,
  inviteeId: string,
  input: ViewingInput,
): string {
  const { database, clock } = context;
  const suggesterId = viewer.userId;
  const invitee = getAccessibleRecord(context, viewer, inviteeId);
  assertMutualFollow(viewer, inviteeId);
  assertNoFieldErrors(validateViewing(input, clock.now()));

  database
    .update(viewings)
    .set({ state: 'replaced' })
    .where(and(matchPairViewings(suggesterId, inviteeId), eq(viewings.state, 'suggested')))
    .run();
  const viewing = database
    .insert(viewings)
    .values({
      ...input,
      id: randomUUID(),
      suggesterId,
      inviteeId,
      state: 'suggested',
      isMeetUp: areBothSeekers(viewer.fields, invitee.fields),
      createdAt: clock.now(),
    })
    .returning()
    .get();
  applyViewingAction(context, viewing, suggesterId, 'suggested');
  return viewing.id;
}

function createStateError(viewing: Viewing): ApiError {
  const message =
    viewing.state === 'replaced'
      ? 'A newer suggestion has replaced this one.'
      : `This ${getViewingNoun(viewing)} was already ${viewing.state}.`;
  return new ApiError(409, 'VIEWING_CHANGED', message);
}

/** Setting the state that the viewing already has changes nothing. */
export function changeViewingState(
  context: AppContext,
  userId: string,
  viewingId: string,
  state: Exclude<ViewingAction, 'suggested'>,
): void {
  const viewing = getOwnViewing(context, userId, viewingId);
  if (state !== 'cancelled' && userId === viewing.suggesterId) {
    throw new ApiError(403, 'OWN_SUGGESTION', 'Only the other person can answer your suggestion.');
  }
  if (viewing.state === state) return;

  const isTransitionAllowed =
    viewing.state === 'suggested' || (viewing.state === 'accepted' && state === 'cancelled');
  if (!isTransitionAllowed) throw createStateError(viewing);
  if (viewing.startsAt <= context.clock.now()) {
    throw new ApiError(409, 'VIEWING_PASSED', 'That time has passed. Suggest a new one.');
  }

  if (state === 'cancelled') return cancelViewing(context, viewing, userId);
  applyViewingAction(context, viewing, userId, state);
  if (state === 'accepted') sendAcceptanceMail(context, viewing);
}
