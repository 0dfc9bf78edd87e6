import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findConflicts } from '../../src/shared/conflicts';
import { passesDealbreakers } from '../../src/shared/dealbreakers';
import { markRestrictedFields, redactProfile } from '../../src/shared/redaction';
import {
  fieldVisibilityArbitrary,
  profileArbitrary,
  PROPERTY_SEED,
  requirementsArbitrary,
} from '../support/profile-arbitraries';
import { createProfileInput } from '../support/test-inputs';

const WOMEN_ONLY = { acceptedGenders: ['woman'] };
const NO_SMOKERS = { requiresNonSmoker: true };

/** Returns a profile as its owner and as a mutual follow see it. */
function createViews({ visibility = {}, ...overrides }) {
  const defaults = { gender: null, acceptedGenders: [], requiresNonSmoker: false };
  const profile = createProfileInput({ ...defaults, ...overrides });
  return {
    own: markRestrictedFields(profile, visibility),
    visible: redactProfile(profile, visibility, 'mutual'),
  };
}

function namesDealbreaker(viewer, other) {
  return findConflicts(viewer.own, other.visible).includes('dealbreaker');
}

test.each([
  ['no requirement and no gender', {}, { smoking: 'outside' }, true, false],
  ['an accepted gender', WOMEN_ONLY, { gender: 'woman' }, true, false],
  ['another gender', WOMEN_ONLY, { gender: 'man' }, false, true],
  ['a missing gender', WOMEN_ONLY, {}, false, false],
  [
    'an accepted, restricted gender',
    WOMEN_ONLY,
    { gender: 'woman', visibility: { gender: 'mutual' } },
    false,
    false,
  ],
  [
    'another, restricted gender',
    WOMEN_ONLY,
    { gender: 'man', visibility: { gender: 'mutual' } },
    false,
    false,
  ],
  ['a non-smoker', NO_SMOKERS, {}, true, false],
  ['smoking outside', NO_SMOKERS, { smoking: 'outside' }, false, true],
  ['hidden smoking no', NO_SMOKERS, { visibility: { smoking: 'hidden' } }, false, false],
  [
    'hidden smoking yes',
    NO_SMOKERS,
    { smoking: 'yes', visibility: { smoking: 'hidden' } },
    false,
    false,
  ],
])(
  '%s gives both users the same result',
  (_description, ownerFields, otherFields, passes, isNamed) => {
    const [owner, other] = [ownerFields, otherFields].map(createViews);

    for (const [viewer, viewed] of [
      [owner, other],
      [other, owner],
    ]) {
      expect({
        passes: passesDealbreakers(viewer.own, viewed.own),
        isNamed: namesDealbreaker(viewer, viewed),
      }).toEqual({ passes, isNamed });
    }
  },
);

test.each([
  ['gender', WOMEN_ONLY],
  ['smoking', NO_SMOKERS],
])('a hidden %s requirement acts, and is named to its owner only', (key, requirement) => {
  const owner = createViews({ ...requirement, visibility: { [key]: 'hidden' } });
  const other = createViews({ gender: 'man', smoking: 'outside' });

  expect(passesDealbreakers(owner.own, other.own)).toBe(false);
  expect([namesDealbreaker(owner, other), namesDealbreaker(other, owner)]).toEqual([true, false]);
});

test('a pair with a named dealbreaker never passes', () => {
  const viewsArbitrary = fc
    .tuple(profileArbitrary, requirementsArbitrary, fieldVisibilityArbitrary)
    .map(([profile, requirements, visibility]) =>
      createViews({ ...profile, ...requirements, visibility }),
    );

  const property = fc.property(viewsArbitrary, viewsArbitrary, (viewer, other) => {
    fc.pre(namesDealbreaker(viewer, other));
    expect(passesDealbreakers(viewer.own, other.own)).toBe(false);
  });

  fc.assert(property, { seed: PROPERTY_SEED });
});
