import path from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_RATE_LIMITS } from '../../src/middleware/rate-limit';
import { suggestViewing } from '../support/conversations';
import {
  createOperationRequest,
  findSchemaViolation,
  OPERATIONS,
} from '../support/openapi-operations';
import { patchProfile, ROOM_FIELDS } from '../support/profile-requests';
import { createSampleData } from '../support/sample-data';
import { createValidArbitrary, listMalformedArbitraries } from '../support/schema-arbitraries';
import { requestCode, requestLink } from '../support/sign-in';
import { createEventInput } from '../support/test-inputs';
import { createImage, uploadRoomPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { getPublicCode } from '../support/web-rsvp';

const SEED = 20270108;
const VALID_INPUT_COUNT = 30;
const MALFORMED_INPUTS_PER_PROPERTY = 25;
const NESTING_DEPTH = 30_000;

const UNREADABLE_BODIES = [
  { text: '{"email":' },
  { text: '"text"' },
  { text: `{"unknown":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}` },
  { text: '{}', headers: { 'Content-Type': 'application/json; charset=utf-99' } },
  { text: '{}', headers: { 'Content-Type': 'application/json; charset' } },
  { text: '{}', headers: { 'Content-Type': 'text/plain' } },
  { text: '{}', headers: { 'Content-Type': 'multipart/form-data' } },
  { text: '--a\r\n', headers: { 'Content-Type': 'multipart/form-data; boundary=a' } },
  { text: '{}', headers: { 'Content-Encoding': 'gzip' } },
  { text: '{}', headers: { 'Content-Encoding': 'unknown' } },
];

const rateLimits = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMITS).map(([name, rateLimit]) => [
    name,
    { ...rateLimit, limit: 1_000_000 },
  ]),
);

/** Creates the records that only operationPath needs, and returns their known values. */
async function createPathValues(server, { attendees: [attendee, partner], events }, operationPath) {
  if (operationPath.includes('{code}')) return { code: [getPublicCode(events[1])] };
  if (!/room-photos|viewings/.test(operationPath)) return {};

  await patchProfile(attendee, ROOM_FIELDS).expect(200);
  if (operationPath.includes('room-photos')) {
    return { id: [path.basename(await uploadRoomPhoto(attendee))] };
  }
  const { body } = await suggestViewing({ server, maya: partner, priya: attendee }).expect(200);
  return {
    id: [body.id],
    userId: [partner.userId],
    startsAt: [body.startsAt],
    timeZone: ['America/New_York'],
    address: ['218 Sterling Pl'],
  };
}

/** knownValues lets generated input pass the checks that a schema cannot express. */
async function createFixture(operationPath = '') {
  const server = await startTestServer({ configOverrides: { rateLimits } });
  const sampleData = await createSampleData(server);
  const { host, attendees, blockedUser, events, photoUrl } = sampleData;
  const newUser = createTestUser(server, { hasProfile: false });
  const userIds = [host, ...attendees, blockedUser, newUser].map((user) => user.userId);
  const eventIds = events.map((event) => event.id);
  const { startsAt, endsAt } = createEventInput(server);

  const knownValues = {
    id: [...eventIds, path.basename(photoUrl)],
    sourceEventId: eventIds,
    userId: userIds,
    followeeId: userIds,
    targetId: userIds,
    email: [host.email],
    code: [await requestCode(server, host.email)],
    token: [(await requestLink(server, host.email)).token],
    photo: [await createImage().jpeg().toBuffer()],
    near: ['40.6872,-73.9418'],
    geohash5: [events[0].geohash5],
    birthYear: [1998],
    currency: ['USD'],
    budgetMin: [0],
    moveInFrom: ['2099-02-01'],
    moveInTo: ['2099-03-15'],
    acceptsTerms: [true],
    startsAt: [startsAt],
    endsAt: [endsAt],
    roundNumber: [1, 2],
    ...(await createPathValues(server, sampleData, operationPath)),
  };
  return { users: [host, attendees[0], newUser], knownValues };
}

function sampleInputs(arbitrary, numRuns, seedOffset = 0) {
  return fc.sample(arbitrary, { seed: SEED + seedOffset, numRuns, unbiased: true });
}

function expectDeclaredResponse(operation, response, input) {
  const description = `input ${JSON.stringify(input).slice(0, 2000)}`;
  expect(response.status, description).toBeLessThan(500);
  expect(findSchemaViolation(operation, response), description).toBeUndefined();
}

test.each(OPERATIONS)('$method $path conforms to openapi.json', async (operation) => {
  const { users, knownValues } = await createFixture(operation.path);
  const { inputSchema } = operation;
  const validArbitrary = createValidArbitrary(inputSchema, knownValues);
  const validRequests = users.flatMap((user, index) =>
    sampleInputs(validArbitrary, VALID_INPUT_COUNT, index).map((input) => ({ user, input })),
  );
  const malformedRequests = listMalformedArbitraries(inputSchema, knownValues)
    .flatMap((arbitrary, index) => sampleInputs(arbitrary, MALFORMED_INPUTS_PER_PROPERTY, index))
    .map((input) => ({ user: users[0], input }));

  let successCount = 0;
  for (const { user, input } of [...validRequests, ...malformedRequests]) {
    const response = await createOperationRequest(user, operation, input);
    expectDeclaredResponse(operation, response, input);
    if (response.ok) successCount++;
  }

  // Without a success, the operation's own response schema would go unchecked.
  expect(successCount).toBeGreaterThan(0);
});

test('returns a declared response for an unreadable body on every route', async () => {
  const { users, knownValues } = await createFixture();
  const pathParameters = { id: knownValues.id[0], userId: knownValues.userId[1] };

  for (const operation of OPERATIONS.filter(({ bodyType }) => bodyType)) {
    for (const [index, { text, headers = {} }] of UNREADABLE_BODIES.entries()) {
      const response = await createOperationRequest(users[0], operation, pathParameters)
        .type('json')
        .set({ 'Idempotency-Key': `${operation.path} ${index}`, ...headers })
        .send(text);

      expectDeclaredResponse(operation, response, { path: operation.path, index });
    }
  }
});
