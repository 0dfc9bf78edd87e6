export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function selectOption(page, groupName, name) {
  return page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name }).click();
}

/** value is YYYY-MM-DD or YYYY-MM-DDTHH:mm, by the field's mode. */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label},`));
  await page.getByLabel('Picked date').fill(value);
  await pressButton(page, 'Done');
}

export function pressMap(page, name, position) {
  return page.getByRole('group', { name }).click({ position });
}
