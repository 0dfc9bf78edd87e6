import {
  EVENT_PRESET_REASONS,
  getMaxDetailsLength,
  PROFILE_PRESET_REASONS,
  reportFormSchema,
} from '@/utils/moderation/report-form';

test.each([
  ['Harassment', '', 'Harassment'],
  ['Harassment', '  Kept calling.\r\n', 'Harassment: Kept calling.'],
  ['Something else', 'Kept calling.', 'Kept calling.'],
  ['', 'Kept calling.', 'Kept calling.'],
])('combines %j and %j into %j', (presetReason, details, expectedReason) => {
  expect(reportFormSchema.parse({ presetReason, details })).toEqual({ reason: expectedReason });
});

test.each([
  ['', 'Choose a reason, or tell us what happened.'],
  ['Something else', 'Tell us what happened.'],
])('requires details when presetReason is %j', (presetReason, expectedMessage) => {
  const { error } = reportFormSchema.safeParse({ presetReason, details: ' \n ' });

  expect(error.issues).toMatchObject([{ path: ['details'], message: expectedMessage }]);
});

test.each([...new Set([...PROFILE_PRESET_REASONS, ...EVENT_PRESET_REASONS])])(
  'limits the combined reason to 300 code points for %j',
  (presetReason) => {
    const details = '🏠'.repeat(getMaxDetailsLength(presetReason));

    expect([...reportFormSchema.parse({ presetReason, details }).reason]).toHaveLength(300);
    expect(reportFormSchema.safeParse({ presetReason, details: `${details}!` }).success).toBe(
      false,
    );
  },
);
