import assert from 'node:assert/strict';
import {retry} from 'es-toolkit';

const POLL_OPTIONS = {retries: 200, delay: 100};

let codeCount = 0;

/** Returns a new text that is valid as a name, a code and a reason. */
export function createCode() {
  codeCount += 1;
  return `FORM-${codeCount}X`;
}

export function isWriteRequest(request) {
  return (
    request.method() !== 'GET' && !/\/(sync|auth\/device)$/.test(request.url())
  );
}

export function openScreen({page}, name, params) {
  return page.goto(
    new URL(`/${name}?${new URLSearchParams(params)}`, page.url()).href,
  );
}

/** Taps the centre of `button` twice, 300 ms apart, and returns the text of any control that the second tap hit. */
export async function tapTwice(button) {
  await button.click({trial: true});
  return button.evaluate(async element => {
    const {left, top, width, height} = element.getBoundingClientRect();
    element.click();
    await new Promise(resolve => setTimeout(resolve, 300));
    const target = document.elementFromPoint(
      left + width / 2,
      top + height / 2,
    );
    target.click();
    return target.closest(
      'button, [role=button], [role=radio], [role=checkbox]',
    )?.textContent;
  });
}

/** Lets the next write reach the server, and resolves once `submitForm` has lost its response. */
export async function submitWithoutResponse(page, submitForm) {
  let isDropped = false;
  await page.route('**/api/**', async route => {
    if (isDropped || !isWriteRequest(route.request())) {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
  await Promise.all([
    page.waitForEvent('requestfailed', isWriteRequest),
    submitForm(),
  ]);
}

export function waitForValue(readValue, expected) {
  return retry(
    async () => assert.deepEqual(await readValue(), expected),
    POLL_OPTIONS,
  );
}
