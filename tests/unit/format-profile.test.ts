import { createProfile } from '@/tests/in-memory-api/sample-records';
import { formatBudget, formatMoveInWindow, formatRent } from '@/utils/profiles/format-profile';

const HOLDER = createProfile({ role: 'holder', roomRent: 0 });

describe.each([
  ['formatBudget', formatBudget, '$800–1,200'],
  ['formatRent', formatRent, '$0'],
  ['formatMoveInWindow', formatMoveInWindow, 'Feb 1 – Mar 15, 2099'],
])('%s', (_, formatFields, expectedText) => {
  test('formats visible fields', () => {
    expect(formatFields(HOLDER)).toBe(expectedText);
  });

  test('returns undefined for hidden fields', () => {
    expect(formatFields({ firstName: 'Robin', role: 'holder', currency: 'USD' })).toBeUndefined();
  });
});
