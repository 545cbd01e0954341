import {join} from 'node:path';
import {escapeRegExp} from 'es-toolkit';

export const VIEWPORTS = {
  phone: {width: 390, height: 780},
  desktop: {width: 1440, height: 900},
};

/** Operates the app in a Playwright `page` as a user would. */
export default class AppDriver {
  constructor(page, backend) {
    this.page = page;
    this.backend = backend;
  }

  async signIn(role, overrides) {
    const {user} = await this.backend.signIn(role, overrides);
    const message = this.backend.mailbox.waitForMessage(user.email);
    await this.fillField('E-mail address', user.email);
    await this.pressButton('Send code');
    await this.fillField('Code', (await message).code);
    await this.pressButton('Sign in');
    await this.findButton('Account').waitFor();
  }

  /** Types each value as a keyboard-wedge sled does. */
  async typeCodes(...values) {
    for (const value of values) {
      await this.page.keyboard.type(value);
      await this.page.keyboard.press('Enter');
    }
  }

  /** `typeCodes`, followed by a wait for any screen that they open. */
  async scanCodes(...values) {
    await this.typeCodes(...values);
    await this.findText(/^Opening .*…$/).waitFor({state: 'hidden'});
  }

  /** Enters all `values` into the scanner input within one task, so that no frame lies between them. */
  emitScanBurst(values) {
    return this.page.getByLabel('Scanner input').evaluate((input, codes) => {
      const pressKey = key =>
        input.dispatchEvent(new window.KeyboardEvent('keydown', {key}));
      for (const code of codes) {
        pressKey('Unidentified');
        input.value = code;
        pressKey('Enter');
      }
    }, values);
  }

  /** Returns the open dialog, or else the app. */
  getScope() {
    return this.page.locator('#root, [role=dialog]').last();
  }

  /** Matches a string `name` whole, or up to a separator: "Receive" finds "Receive, 6". */
  findButton(name, role = 'button') {
    const pattern =
      typeof name === 'string'
        ? new RegExp(
            `^${escapeRegExp(name).replaceAll('/', '\\/')}($|[,:] | · )`,
          )
        : name;
    return this.getScope().getByRole(role, {name: pattern}).first();
  }

  findText(text) {
    return this.page
      .locator('#root')
      .getByText(text)
      .filter({visible: true})
      .first();
  }

  pressButton(name, role) {
    return this.findButton(name, role).click();
  }

  /** Presses the card, menu row or option that contains `text`. */
  pressCard(text) {
    return this.getScope()
      .getByRole('button')
      .filter({has: this.page.getByText(text, {exact: true})})
      .first()
      .click();
  }

  fillField(label, value) {
    return this.getScope()
      .getByRole('textbox', {name: label, exact: true})
      .last()
      .fill(String(value));
  }

  async chooseOption(label, optionText) {
    await this.pressButton(label);
    await this.pressCard(optionText);
  }

  waitForText(text, options) {
    return this.findText(text).waitFor(options);
  }

  /** Waits for a cell of a quantity strip, such as "On hand" 10. */
  waitForQuantity(label, value) {
    return this.page
      .getByRole('group', {name: `${label} ${value}`, exact: true})
      .first()
      .waitFor();
  }

  async goHome() {
    const homeButton = this.findButton('Home');
    const accountButton = this.findButton('Account');
    // Neither is in scope while a dialog is still saving.
    await homeButton.or(accountButton).first().waitFor();
    if (await homeButton.isVisible()) {
      await homeButton.click();
    }
    await accountButton.waitFor();
  }

  async openTile(name) {
    await this.goHome();
    await this.pressButton(name);
  }

  /** Goes to Home and waits until the sync badge shows `count`. */
  async waitForUnsentCount(count) {
    await this.goHome();
    await this.findButton(`${count} to send`).waitFor();
  }

  /** Completes one sync, so that the device holds what the test created through the API. */
  async syncDevice() {
    await this.goHome();
    await this.pressButton(/\d+ to send/);
    await this.pressButton('Sync now');
    await this.findButton('Sync now').click({trial: true});
    await this.goHome();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Starts a reload, dismisses the browser's dialog, and returns the dialog's type. */
  async cancelReload() {
    const dialogPromise = this.page.waitForEvent('dialog');
    await this.page.evaluate('void setTimeout(() => location.reload())');
    const dialog = await dialogPromise;
    await dialog.dismiss();
    return dialog.type();
  }

  /** Loads the production app again, from the service worker when offline. */
  async restartApp() {
    await this.page.evaluate(() => navigator.serviceWorker.ready);
    await this.page.goto(new URL('/', this.page.url()).href);
    await this.findButton('Account').waitFor();
  }

  /** Saves the screen at each viewport when SCREENSHOT_DIRECTORY is set. */
  async captureScreenshots(name) {
    if (!process.env.SCREENSHOT_DIRECTORY) {
      return;
    }
    const initialViewport = this.page.viewportSize();
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await this.page.setViewportSize(viewport);
      await this.page.waitForTimeout(300);
      await this.page.screenshot({
        path: join(
          process.env.SCREENSHOT_DIRECTORY,
          `${name}-${viewportName}.png`,
        ),
      });
    }
    await this.page.setViewportSize(initialViewport);
  }
}
