import path from 'node:path';

import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { SCREENSHOT_DIRECTORY } from './project-paths';

const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const FAILING_IMPACTS = ['serious', 'critical'];
// The dark scheme changes only colors, so it repeats only the rules that read them.
const AXE_OPTIONS = { light: {}, dark: { runOnly: ['color-contrast', 'link-in-text-block'] } };
// A resize takes several frames: the resize event, a render, onLayout, and another render.
const RENDER_FRAME_COUNT = 6;

async function waitForRender(page) {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    await document.fonts.ready;
    // A lazy image outside the viewport would never complete.
    for (const image of document.images) image.loading = 'eager';
  }, RENDER_FRAME_COUNT);
  await page.waitForFunction(
    () =>
      [...document.images].every((image) => image.complete) &&
      document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations !== Infinity)
        .every((animation) => animation.playState !== 'running'),
  );
}

async function runInEachColorScheme(page, callback) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
    await callback(colorScheme);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

export async function saveScreenshots(page, name) {
  const initialViewport = page.viewportSize();
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await runInEachColorScheme(page, (colorScheme) => {
      const fileName = `${name}-${width}x${height}-${colorScheme}.png`;
      return page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
    });
  }
  await page.setViewportSize(initialViewport);
}

/** Injects axe once for each document. Only the violations are serialized out of the page. */
async function findViolations(page, axeOptions) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
  return page.evaluate(async (options) => (await window.axe.run(options)).violations, {
    ...axeOptions,
    resultTypes: ['violations'],
  });
}

export async function assertAccessibility(page, name) {
  await runInEachColorScheme(page, async (colorScheme) => {
    const violations = await findViolations(page, AXE_OPTIONS[colorScheme]);
    const findings = violations
      .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
    expect.soft(findings, `axe findings for ${name} (${colorScheme})`).toEqual([]);
  });
}
