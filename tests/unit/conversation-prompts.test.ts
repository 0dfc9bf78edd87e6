import { createOwnProfile, createProfile } from '@/tests/in-memory-api/sample-records';
import { listConversationPrompts } from '@/utils/live-event/conversation-prompts';

function listTopics(partner, viewer = createOwnProfile()) {
  return listConversationPrompts(viewer, partner).map(({ topic }) => topic);
}

test('selects the two differences that cost the most points', () => {
  expect(listTopics(createProfile({ social: 4, cleanliness: 1, noise: 5 }))).toEqual([
    'Priya is more relaxed about mess',
    'Priya likes a livelier home',
  ]);
});

test('puts a conflict before a difference that costs more points', () => {
  const partner = createProfile({ hasPet: true, sleep: 'late' });

  expect(listTopics(partner, createOwnProfile({ acceptsPets: false }))).toEqual([
    'Priya has a pet, and you don’t accept pets',
    'You’re up early, Priya’s up late',
  ]);
});

test.each([
  ['early', 'normal', 'later'],
  ['normal', 'late', 'later'],
  ['normal', 'early', 'earlier'],
  ['late', 'normal', 'earlier'],
])('compares viewer sleep %s with partner sleep %s as %s', (viewerSleep, sleep, expectedWord) => {
  const [topic] = listTopics(createProfile({ sleep }), createOwnProfile({ sleep: viewerSleep }));

  expect(topic).toBe(`Priya goes to bed ${expectedWord}`);
});

test('does not repeat a conflict as a difference', () => {
  expect(listTopics(createProfile({ smoking: 'yes' }))).toEqual([
    'Priya smokes, and you don’t',
    'Both early birds',
  ]);
});

test('uses an agreement and a general question for equal profiles', () => {
  expect(listTopics(createProfile())).toEqual(['Both early birds', 'Picture the place']);
});

test('mentions no category when every field is private', () => {
  const partner = { userId: 'user-robin', firstName: 'Robin', role: 'seeker' };

  expect(listTopics(partner)).toEqual(['Picture the place', 'Good to know early']);
});

test('gives both partners the same questions', () => {
  const viewer = createOwnProfile();
  const partner = createProfile({ sleep: 'late', guests: 5 });
  const listQuestions = (first, second) =>
    listConversationPrompts(first, second).map(({ question }) => question);

  expect(listQuestions(viewer, partner)).toEqual(listQuestions(partner, viewer));
});

test.each([
  [{ requiresNonSmoker: true }, { smoking: 'outside' }],
  [{ smoking: 'yes' }, { requiresNonSmoker: true }],
  [{ gender: 'woman', acceptedGenders: ['woman'] }, { gender: 'man' }],
])('names no dealbreaker between %j and %j', (viewerFields, partnerFields) => {
  expect(listTopics(createProfile(partnerFields), createOwnProfile(viewerFields))).toEqual([
    'Both early birds',
    'Picture the place',
  ]);
});
