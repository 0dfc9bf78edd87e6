import { z } from 'zod';

import { listMapCells } from '../features/discover/map-cells';
import { listRankedProfiles } from '../features/discover/ranked-profiles';
import { locateVenue } from '../features/event-editor/event-editing';
import { listNearbyEvents } from '../features/event-listings/event-lists';
import { listNearbyLabels } from '../features/neighborhoods/nearby-labels';
import { getProfileView } from '../features/profiles/profile-view';
import { getApproximatePoint, getCellCenter } from '../lib/geohash';
import { CONFLICTS } from '../shared/conflicts';
import { MAX_PAGE_SIZE, TEXT_LENGTHS } from '../shared/limits';
import { defineRoute } from './define-route';
import {
  coordinatesSchema,
  createPageSchema,
  createSingleLineSchema,
  nearSchema,
  pageQuery,
  userIdParams,
} from './schemas/common';
import { eventSchema } from './schemas/events';
import { profileSchema, roleSchema } from './schemas/profiles';

const booleanQuerySchema = z.stringbool('Use true or false.').meta({ type: 'boolean' });

const cellFields = {
  geohash5: z.string(),
  ...coordinatesSchema.shape,
  neighborhoodLabel: z.string(),
};
const mapCellSchema = z.object({ ...cellFields, profileCount: z.int() }).meta({ id: 'MapCell' });

const hiddenProfilesSchema = z
  .object({
    count: z.int(),
    conflicts: z
      .array(z.enum(CONFLICTS))
      .describe('The first conflict of each, most frequent first.'),
  })
  .meta({
    id: 'HiddenProfiles',
    description:
      'With isViable: the profiles on all pages that pass every other filter and have a conflict.',
  });

export const discoverRoutes = [
  defineRoute({
    method: 'get',
    path: '/profiles',
    operationId: 'listProfiles',
    summary: 'List nearby profiles by descending score',
    access: 'user',
    query: pageQuery.extend({
      near: nearSchema.optional(),
      role: roleSchema.optional(),
      hasBudgetOverlap: booleanQuerySchema.optional(),
      isPetCompatible: booleanQuerySchema.optional(),
      isViable: booleanQuerySchema.optional(),
      searchText: createSingleLineSchema(TEXT_LENGTHS.searchText).optional(),
      geohash5: z
        .string('Pick an area on the map.')
        .regex(/^[0-9b-hjkmnp-z]{5}$/)
        .optional(),
    }),
    response: createPageSchema(profileSchema)
      .extend({ hiddenProfiles: hiddenProfilesSchema.optional() })
      .meta({ id: 'ProfilePage' }),
    handle({ context, session, getViewer, query }) {
      context.listingQuota.assertCapacity(session.userId, query.limit);
      const page = listRankedProfiles(context, getViewer(), query);
      context.listingQuota.recordListing(session.userId, page.items.length);
      return page;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/profiles/{userId}',
    operationId: 'getProfile',
    summary: 'Read one profile',
    access: 'user',
    params: userIdParams,
    response: profileSchema,
    handle: ({ context, getViewer, params }) => getProfileView(context, getViewer(), params.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/map',
    operationId: 'getMap',
    summary: 'Count nearby profiles by geohash5 cell, and list the next 100 nearby events',
    access: 'user',
    response: z
      .object({ cells: z.array(mapCellSchema), events: z.array(eventSchema) })
      .meta({ id: 'MapContent' }),
    handle({ context, getViewer }) {
      const viewer = getViewer();
      const nearbyEvents = listNearbyEvents(context, viewer, { limit: MAX_PAGE_SIZE }).items;
      return {
        cells: listMapCells(context, viewer),
        events: nearbyEvents.filter((event) => event.status !== 'cancelled'),
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/neighborhood',
    operationId: 'getNeighborhood',
    summary: 'Look up the names, geohash5 cell center and time zone of a point',
    access: 'user',
    query: z.object({
      near: nearSchema,
      isApproximate: booleanQuerySchema
        .optional()
        .describe('Names the center of the geohash6 cell, as a profile does. A venue is exact.'),
    }),
    response: z
      .object({
        ...cellFields,
        nearbyLabels: z
          .array(z.string())
          .describe('Nearest first, starting with neighborhoodLabel.'),
        timeZone: z.string(),
      })
      .meta({ id: 'Neighborhood' }),
    handle({ context, query: { near, isApproximate } }) {
      const { geohash5, timeZone } = locateVenue(near);
      const nearbyLabels = listNearbyLabels(
        context,
        isApproximate ? getApproximatePoint(near) : near,
      );
      const [neighborhoodLabel] = nearbyLabels;
      return { geohash5, ...getCellCenter(geohash5), neighborhoodLabel, nearbyLabels, timeZone };
    },
  }),
];
