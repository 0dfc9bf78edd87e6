type AttendanceTotals = { absentCount: number; departedCount: number; isFinal: boolean };

/** The counts beside "19 of 21 came", in Check-in and Summary alike. */
export function listAbsenceCounts({ absentCount, departedCount, isFinal }: AttendanceTotals) {
  const noShowLabel = absentCount === 1 ? 'No-show' : 'No-shows';
  return [
    ...(departedCount > 0 ? [{ label: 'Left early', count: departedCount }] : []),
    { label: isFinal ? noShowLabel : 'Not here', count: absentCount },
  ];
}
