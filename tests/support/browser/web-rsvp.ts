import { pressButton } from './controls';

export function followLink(page, name) {
  return page.getByRole('link', { name }).click();
}

export async function submitRsvpForm(page, email) {
  await page.getByLabel('First name').fill('Maya');
  await page.getByLabel('I need a room').check();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('I’m 18 or older').check();
  await page.getByLabel('I agree to the').check();
  await pressButton(page, 'Send my code');
}

export async function submitRsvpCode(page, server, email) {
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await server.readSignInCode(email));
  await pressButton(page, 'Continue');
}
