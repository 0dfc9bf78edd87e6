import path from 'node:path';

import { getNewYorkDate } from '../../../server/dev/seed/new-york-time';
import { pickDateTime, pressButton, selectOption } from './controls';

export const SAMPLE_PHOTO_PATH = path.join(__dirname, '../../../assets/images/icon.png');

export function pickDate(page, label, daysFromToday) {
  return pickDateTime(page, label, getNewYorkDate(Date.now(), daysFromToday));
}

export async function pickPhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Add a|Change) photo$/);
  await (await fileChooser).setFiles(file);
}

export async function fillBasics(page, roleLabel = 'I need a room', firstName = 'Zoë') {
  await page.getByRole('textbox', { name: 'First name' }).fill(firstName);
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1998');
  await page.getByRole('radio', { name: roleLabel }).click();
  await page.getByRole('checkbox', { name: 'I’m 18 or older' }).click();
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
}

export async function fillLifestyle(page) {
  await selectOption(page, 'Sleep schedule', 'Early bird');
  await selectOption(page, 'Cleanliness', '4');
  await selectOption(page, 'Social at home', '3');
  await selectOption(page, 'Guests', '2');
  await selectOption(page, 'Noise', '2');
  await selectOption(page, 'Smoking', 'No');
}

export async function fillBudget(page, minText, maxText) {
  await page.getByRole('textbox', { name: 'Minimum' }).fill(minText);
  await page.getByRole('textbox', { name: 'Maximum' }).fill(maxText);
  await page.getByRole('textbox', { name: 'Maximum' }).blur();
}

export async function fillHousing(page, minText = '800', maxText = '1200') {
  await fillBudget(page, minText, maxText);
  await pickDate(page, 'From', 24);
  await pickDate(page, 'To', 66);
  await page.getByRole('switch', { name: /happy to live with pets|Pets are allowed/ }).click();
}

export async function openHousingStep(page, roleLabel?, firstName?) {
  await fillBasics(page, roleLabel, firstName);
  await pressButton(page, 'Continue');
  await fillLifestyle(page);
  await pressButton(page, 'Continue');
}

async function submitLocationStep(page) {
  await pressButton(page, 'Use my location');
  await page.getByRole('heading', { name: /^Near / }).waitFor();
  await pressButton(page, 'Save and see my matches');
}

export async function completeOnboarding(page, firstName?) {
  await openHousingStep(page, 'I need a room', firstName);
  await fillHousing(page);
  await pressButton(page, 'Continue');
  await submitLocationStep(page);
}

export async function completeHolderOnboarding(page, firstName?) {
  await openHousingStep(page, 'I have a room', firstName);
  await page.getByRole('textbox', { name: 'Monthly rent' }).fill('1100');
  await pickDate(page, 'Available from', 30);
  await pressButton(page, 'Continue');
  await submitLocationStep(page);
}
