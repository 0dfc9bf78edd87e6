const DELIBERATE_TAP_INTERVAL_MS = 60_000;

/**
 * Sets the timeStamp of each click, by which the app recognizes a second tap. Every click then
 * counts as deliberate, however fast the test runs.
 */
export function installTapClock(context) {
  return context.addInitScript((defaultIntervalMs) => {
    let timeStamp = 0;
    function setTimeStamp(event) {
      // The photo picker clicks its own hidden input, which is not a tap.
      if (event.target.type === 'file') return;
      timeStamp += window.nextTapIntervalMs ?? defaultIntervalMs;
      Object.defineProperty(event, 'timeStamp', { value: timeStamp });
    }
    window.addEventListener('click', setTimeStamp, { capture: true });
  }, DELIBERATE_TAP_INTERVAL_MS);
}

/** Taps at position with a timeStamp intervalMs after the previous tap, however slow the machine. */
export async function tapAfterInterval(page, position, intervalMs) {
  await page.evaluate((value) => (window.nextTapIntervalMs = value), intervalMs);
  await page.mouse.click(position.x, position.y);
  await page.evaluate(() => delete window.nextTapIntervalMs);
}

/** Taps the center of control once it is stable and enabled, and returns that position. */
export async function tapControl(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await control.click();
  return { x: x + width / 2, y: y + height / 2 };
}
