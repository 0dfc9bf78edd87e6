// The app's dev entry imports this module, so it must have no imports.

export const TEST_EMAILS = {
  newcomer: 'newcomer@example.com',
  seeker: 'seeker@example.com',
  holder: 'holder@example.com',
  host: 'host@example.com',
};

export const TEST_LOGINS: { label: string; email: string }[] = [
  { label: 'Newcomer', email: TEST_EMAILS.newcomer },
  { label: 'Seeker', email: TEST_EMAILS.seeker },
  { label: 'Room holder', email: TEST_EMAILS.holder },
  { label: 'Host', email: TEST_EMAILS.host },
];
