import { expect, type Page, test as baseTest } from '@playwright/test';

import { de } from '@/i18n/de';
import { en } from '@/i18n/en';

/** A Tuesday morning in Berlin, on which the sample profile Alex has a critical day. */
const DEFAULT_INSTANT = '2027-01-12T09:30:00Z';

/** Drives the preview as a user does. `text` holds the strings of the browser's language. */
export class Preview {
  constructor(
    readonly page: Page,
    readonly text: typeof de,
  ) {}

  async open({ now = DEFAULT_INSTANT, hash = '', settings = {}, ...parameters } = {}) {
    // Playwright's own clock would also replace the timers that animations and gestures use.
    await this.page.addInitScript((timestamp) => {
      const offset = timestamp - Date.now();
      window.Date = new Proxy(Date, {
        construct: (target, values, newTarget) =>
          Reflect.construct(target, values.length > 0 ? values : [Date.now() + offset], newTarget),
      });
    }, Date.parse(now));
    await this.page.goto(
      `/?${new URLSearchParams({ ...parameters, settings: JSON.stringify(settings) })}${hash}`,
    );
    await this.page.getByRole('heading').first().waitFor();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name }).first();
  }

  async press(name, role = 'button') {
    await this.getControl(role, name).tap();
  }

  async pressInDialog(name) {
    await this.waitForAnimations();
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  }

  async fillField(name, value) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(value);
  }

  async fillProfile(name, birthDate) {
    const [year, month, day] = birthDate.split('-');
    const { dateFields } = this.text.editor;
    await this.fillField(this.text.editor.name, name);
    await this.fillField(dateFields.day, day);
    await this.fillField(dateFields.month, month);
    await this.fillField(dateFields.year, year);
  }

  async addProfile(name, birthDate) {
    await this.press(this.text.profiles.add);
    await this.fillProfile(name, birthDate);
    await this.press(this.text.actions.save);
    await this.getControl('button', this.text.actions.save).waitFor({ state: 'hidden' });
  }

  async openProfileList() {
    await this.press(this.text.profiles.switch);
    await this.pressInDialog(this.text.profiles.manage);
    await this.waitUntilSheetCloses();
  }

  async waitUntilSheetCloses() {
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async pickBackup(content) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(this.text.backup.restore);
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
  }

  async openLauncher() {
    await this.page.evaluate(() => (window.location.hash = 'launcher'));
  }

  /** The longest animation lasts 550 ms. */
  async waitForAnimations() {
    await this.page.waitForTimeout(1000);
  }
}

export const test = baseTest.extend<{ preview: Preview }>({
  /** Fails the test on a console error, and on a request that leaves the preview's origin. */
  preview: async ({ page, context, baseURL, locale }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().includes('Forced failure'))
        errors.push(message.text());
    });
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errors.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(new Preview(page, locale.startsWith('de') ? de : en));
    expect(errors).toEqual([]);
  },
});
