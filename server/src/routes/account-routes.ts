import { z } from 'zod';

import { findWebGuest } from '../features/invitations/web-rsvp';
import { getAccountView } from '../features/profiles/account-view';
import { getOwnProfile, saveProfile, updateProfile } from '../features/profiles/own-profile';
import { getPrivacy, updatePrivacy } from '../features/profiles/privacy-settings';
import { publishProfileChange } from '../features/profiles/profile-updates';
import { changeSearchStatus } from '../features/search-status/status-change';
import { MAX_PAGE_SIZE } from '../shared/limits';
import { PROFILE_ROLES } from '../shared/profile-fields';
import { exportAccount } from '../user-data/account-export';
import { deleteAccount } from '../user-data/account-removal';
import { defineRoute } from './define-route';
import { idSchema, timestampSchema } from './schemas/common';
import {
  ownProfileSchema,
  privacyInputSchema,
  privacySchema,
  profileChangesSchema,
  profileInputSchema,
  searchStatusSchema,
} from './schemas/profiles';

const accountSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    roles: z.array(z.enum([...PROFILE_ROLES, 'host'])),
    hasProfile: z.boolean(),
    photoUrl: z.string().nullable(),
    webGuest: z
      .object({
        firstName: z.string(),
        role: z.enum(PROFILE_ROLES),
        nextRsvp: z.object({ eventTitle: z.string(), isWaitlisted: z.boolean() }).optional(),
      })
      .optional()
      .describe('The answers of a web RSVP, until the user has a profile.'),
  })
  .meta({ id: 'Account' });

const searchStatusInputSchema = z
  .strictObject({
    searchStatus: searchStatusSchema,
    cancelledRsvpEventIds: z
      .array(idSchema, 'Choose the events to leave.')
      .max(MAX_PAGE_SIZE)
      .optional()
      .describe('Also cancels my RSVPs to those of these events that have not started.'),
  })
  .meta({ id: 'SearchStatusInput' });

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Read my account',
    access: 'user',
    response: accountSchema,
    handle: ({ context, session }) => ({
      webGuest: findWebGuest(context, session.userId),
      ...getAccountView(context, session.userId),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete my account',
    access: 'user',
    handle({ context, session, writeOnce }) {
      writeOnce(() => deleteAccount(context, session.userId));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportAccount',
    summary: 'Download all my data',
    access: 'user',
    response: z.looseObject({ exportedAt: timestampSchema }).meta({ id: 'AccountExport' }),
    handle: ({ context, session }) => exportAccount(context, session.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/profile',
    operationId: 'getOwnProfile',
    summary: 'Read my profile and search area',
    access: 'user',
    response: ownProfileSchema,
    handle: ({ context, session }) => getOwnProfile(context, session.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/profile',
    operationId: 'saveProfile',
    summary: 'Create or replace my profile and search area',
    access: 'user',
    body: profileInputSchema,
    response: ownProfileSchema,
    handle({ context, session, body, writeOnce }) {
      writeOnce(() =>
        publishProfileChange(context, session.userId, () =>
          saveProfile(context, session.userId, body),
        ),
      );
      return getOwnProfile(context, session.userId);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/me/profile',
    operationId: 'updateProfile',
    summary: 'Change some fields of my profile or search area',
    access: 'user',
    body: profileChangesSchema,
    response: ownProfileSchema,
    handle({ context, session, body, writeOnce }) {
      writeOnce(() =>
        publishProfileChange(context, session.userId, () =>
          updateProfile(context, session.userId, body),
        ),
      );
      return getOwnProfile(context, session.userId);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/search-status',
    operationId: 'setSearchStatus',
    summary: 'Pause, finish or resume my search',
    access: 'user',
    body: searchStatusInputSchema,
    response: z.object({ searchStatus: searchStatusSchema }),
    handle({ context, session, body, writeOnce }) {
      writeOnce(() => changeSearchStatus(context, session.userId, body));
      return { searchStatus: getOwnProfile(context, session.userId).searchStatus };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/privacy',
    operationId: 'getPrivacy',
    summary: 'Read my privacy settings',
    access: 'user',
    response: privacySchema,
    handle: ({ context, session }) => getPrivacy(context, session.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/privacy',
    operationId: 'updatePrivacy',
    summary: 'Update my privacy settings',
    access: 'user',
    body: privacyInputSchema,
    response: privacySchema,
    handle({ context, session, body, writeOnce }) {
      writeOnce(() =>
        publishProfileChange(context, session.userId, () =>
          updatePrivacy(context, session.userId, body),
        ),
      );
      return getPrivacy(context, session.userId);
    },
  }),
];
