import { createProfile } from '@/tests/in-memory-api/sample-records';
import { formatHousingTerms } from '@/utils/profiles/format-housing';
import { listRoomFacts } from '@/utils/profiles/room-facts';

const ROOM = { role: 'holder', roomRent: 1350, roomAvailable: '2099-03-01' };

test.each([
  [ROOM, '$1,350 · from Mar 1, 2099'],
  [{ ...ROOM, roomRent: undefined, roomAvailable: undefined }, undefined],
  [{}, '$800–1,200 · from Feb 1, 2099'],
  [{ budgetMin: undefined }, 'From Feb 1, 2099'],
  [{ moveInFrom: undefined }, '$800–1,200'],
])('formatHousingTerms formats %j as %s', (fields, expectedText) => {
  expect(formatHousingTerms(createProfile(fields))).toBe(expectedText);
});

test('listRoomFacts keeps 0 and false, and omits unanswered and hidden fields', () => {
  const fields = { roomBills: 0, roomDeposit: 0, isRoomFurnished: false, acceptsPets: undefined };

  expect(listRoomFacts(createProfile({ ...ROOM, ...fields }))).toEqual([
    { label: 'Bills', value: 'Included' },
    { label: 'Deposit', value: 'None' },
    { label: 'Furnished', value: 'No' },
  ]);
});
