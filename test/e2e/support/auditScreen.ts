import { expect } from '@playwright/test';
import axe from 'axe-core';

import { setTextScale } from './actions';

const LAYOUTS = [
  { name: '360', viewport: { width: 360, height: 640 }, textScale: 1 },
  { name: '360-large-text', viewport: { width: 360, height: 640 }, textScale: 2 },
  { name: '820', viewport: { width: 820, height: 1180 }, textScale: 1 },
  { name: '390', viewport: { width: 390, height: 844 }, textScale: 1 },
];

/** Runs in the page. Lists visible controls under 44 pt, and text that runs out of its container. */
function findLayoutFaults() {
  const isExposed = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  // By word, because the space at a line break may hang outside its container.
  const listWordBounds = (element) =>
    [...element.childNodes].flatMap((node) =>
      node.nodeType === Node.TEXT_NODE
        ? [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return range.getBoundingClientRect();
          })
        : listWordBounds(node),
    );
  const faults = [];
  for (const control of document.querySelectorAll(
    'button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (isExposed(control) && Math.min(width, height) < 43.5) {
      faults.push(`Touch target ${width} × ${height}: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  for (const textElement of document.querySelectorAll('#root [dir=auto]:not(input, textarea)')) {
    const { textOverflow, webkitLineClamp } = getComputedStyle(textElement);
    if (
      !isExposed(textElement) ||
      !textElement.textContent ||
      textOverflow === 'ellipsis' ||
      webkitLineClamp !== 'none'
    )
      continue;
    let container = textElement.parentElement;
    while (getComputedStyle(container).overflowX === 'visible' && !container.matches('button, #root'))
      container = container.parentElement;
    if (getComputedStyle(container).overflowX === 'auto') continue;
    const bounds = container.getBoundingClientRect();
    if (
      listWordBounds(textElement).some(
        ({ left, right }) => left < bounds.left - 1 || right > bounds.right + 1,
      )
    )
      faults.push(`Clipped text: ${textElement.textContent}`);
  }
  return faults;
}

/** Runs in the page. Tab order and pinch zoom are browser concerns, so their rules are off. */
async function findAccessibilityFaults() {
  const { violations } = await window.axe.run('#root', {
    runOnly: ['wcag2a', 'wcag2aa'],
    rules: {
      'scrollable-region-focusable': { enabled: false },
      'meta-viewport': { enabled: false },
      'aria-hidden-focus': { enabled: false },
    },
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/**
 * Checks the current state at three sizes and with 200% text, and leaves the page at 390 × 844.
 * If SCREENSHOT_DIRECTORY is set, saves `<stateName>.<layout>.png` there.
 */
export async function auditScreen(page, stateName) {
  for (const { name, viewport, textScale } of LAYOUTS) {
    await page.setViewportSize(viewport);
    await setTextScale(page, textScale);
    // A new size reaches the app through a resize observer and a timeout.
    await page.waitForTimeout(250);
    if (process.env.SCREENSHOT_DIRECTORY)
      await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${stateName}.${name}.png` });
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findLayoutFaults), { message: `${stateName} at ${name}`, timeout: 3000 })
      .toEqual([]);
  }
  await page.evaluate(axe.source);
  expect.soft(await page.evaluate(findAccessibilityFaults), stateName).toEqual([]);
}
