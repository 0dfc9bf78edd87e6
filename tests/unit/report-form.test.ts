import { getMaxDetailsLength, QUICK_REASONS, reportFormSchema } from '@/utils/report-form';

test.each([
  ['Harassment', '', 'Harassment'],
  ['Harassment', '  Kept calling.\r\n', 'Harassment: Kept calling.'],
  ['Something else', 'Kept calling.', 'Kept calling.'],
  ['', 'Kept calling.', 'Kept calling.'],
])('combines %j and %j into %j', (quickReason, details, expectedReason) => {
  expect(reportFormSchema.parse({ quickReason, details })).toEqual({ reason: expectedReason });
});

test.each([
  ['', 'Choose a reason, or tell us what happened.'],
  ['Something else', 'Tell us what happened.'],
])('requires details when quickReason is %j', (quickReason, expectedMessage) => {
  const { error } = reportFormSchema.safeParse({ quickReason, details: ' \n ' });

  expect(error.issues).toMatchObject([{ path: ['details'], message: expectedMessage }]);
});

test.each(QUICK_REASONS)('limits the combined reason to 300 code points for %j', (quickReason) => {
  const details = '🏠'.repeat(getMaxDetailsLength(quickReason));

  expect([...reportFormSchema.parse({ quickReason, details }).reason]).toHaveLength(300);
  expect(reportFormSchema.safeParse({ quickReason, details: `${details}!` }).success).toBe(false);
});
