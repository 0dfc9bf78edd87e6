export async function pickDateTime(page, label, dateTime) {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await page.getByLabel('Picked date').fill(dateTime);
  await page.getByRole('button', { name: 'Done' }).click();
}

export function pressVenueMap(page) {
  return page
    .getByRole('group', { name: 'Map for picking the venue' })
    .click({ position: { x: 120, y: 160 } });
}
