import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatCount, formatMoney } from '@/utils/text/format-number';

export function formatMinStay(monthCount: number): string {
  return formatCount(monthCount, 'month');
}

/** Returns no fact for a value that is unanswered or hidden. */
function createFact<Value>(
  label: string,
  value: Value | null | undefined,
  formatValue: (value: Value) => string,
) {
  return value === null || value === undefined ? [] : [{ label, value: formatValue(value) }];
}

/** Empty for a seeker, and for a room that the viewer may not see. */
export function listRoomFacts(profile: VisibleProfileFields): { label: string; value: string }[] {
  const { roomAvailable, currency } = profile;
  if (!roomAvailable || !currency) return [];
  return [
    createFact('Bills', profile.roomBills, (bills) =>
      bills === 0 ? 'Included' : `${formatMoney(bills, currency)} a month`,
    ),
    createFact('Deposit', profile.roomDeposit, (deposit) =>
      deposit === 0 ? 'None' : formatMoney(deposit, currency),
    ),
    createFact('Minimum stay', profile.roomMinStayMonths, formatMinStay),
    createFact('Furnished', profile.isRoomFurnished, (isFurnished) => (isFurnished ? 'Yes' : 'No')),
    createFact('Housemates', profile.roomHousemateCount, (count) =>
      formatCount(count, 'person', 'people'),
    ),
    createFact('Pets', profile.acceptsPets, (acceptsPets) =>
      acceptsPets ? 'Allowed' : 'Not allowed',
    ),
  ].flat();
}
