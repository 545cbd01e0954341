/* eslint-env browser */
import axe from 'axe-core';

/** Runs in the page. Returns the texts and controls that extend past the side of a box around them. */
function listOverflows() {
  function isOverflowing(element) {
    const {left, right} = element.getBoundingClientRect();
    const {textOverflow, fontVariantNumeric} = getComputedStyle(element);
    const allowsTruncation =
      textOverflow === 'ellipsis' && fontVariantNumeric !== 'tabular-nums';
    if (!allowsTruncation && element.scrollWidth > element.clientWidth + 1) {
      return true;
    }
    // A radio group is a row of filter chips, which scrolls sideways.
    for (
      let box = element.parentElement;
      box && box.role !== 'radiogroup';
      box = box.parentElement
    ) {
      const bounds = box.getBoundingClientRect();
      if (
        bounds.width > 0 &&
        (left < bounds.left - 1 || right > bounds.right + 1)
      ) {
        return true;
      }
      // A page's table scrolls sideways when its figures do not fit.
      if (box.role === 'table' && box.style.minWidth) {
        break;
      }
      // A popup may be wider than the field that it is anchored to.
      if (
        box.role === 'region' &&
        getComputedStyle(box).position === 'absolute'
      ) {
        break;
      }
    }
    return false;
  }

  return [
    ...document.querySelectorAll(
      '#root :is([dir=auto]:not(input), [role=button], div:has(> input))',
    ),
  ]
    .filter(element => element.checkVisibility() && isOverflowing(element))
    .map(element => `overflow: ${element.ariaLabel ?? element.textContent}`);
}

/** Runs in the page. */
async function listAxeViolations() {
  const {violations} = await window.axe.run({resultTypes: ['violations']});
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}

/** Returns the horizontal overflows and the serious or critical axe violations of `page`. */
export async function listScreenDefects(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return [
    ...(await page.evaluate(listOverflows)),
    ...(await page.evaluate(listAxeViolations)),
  ];
}

/** Shows the screen as the browser's history would, which is faster than loading its URL. */
export async function openScreen(page, name, params) {
  await page.evaluate(
    async url => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    },
    name === 'Home' ? '/' : `/${name}?${new URLSearchParams(params)}`,
  );
  // A list's last spinner stays below the viewport until it is scrolled to.
  await page.waitForFunction(() =>
    [
      ...document.querySelectorAll('[role=progressbar]:not([aria-hidden])'),
    ].every(
      spinner =>
        !spinner.checkVisibility() ||
        spinner.getBoundingClientRect().top > innerHeight,
    ),
  );
}
