import type { Locator, Page } from 'playwright-core';

import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { describeItem } from '@/domain/catalog/describeItem';
import type { Translation } from '@/locales/translations';

const REGEXP_SYNTAX = /[.*+?^${}()|[\]\\]/g;

/** Operates the browser preview by the labels that a user sees. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    readonly text: Translation,
  ) {}

  /** A label matches whole, or up to the comma that precedes a row's details. */
  findButton(label: string): Locator {
    const name = new RegExp(`^${label.replace(REGEXP_SYNTAX, '\\$&')}(,|$)`);
    return this.page.getByRole('button', { name }).first();
  }

  findInput(label: string): Locator {
    const options = { name: label, exact: true };
    return this.page.getByRole('textbox', options).or(this.page.getByRole('search', options));
  }

  async pressButtons(...labels: string[]): Promise<void> {
    for (const label of labels) {
      await this.findButton(label).waitFor();
      // A cut cable's label is also the start of its roll's label, so a whole match goes first.
      const wholeMatches = await this.page.getByRole('button', { name: label, exact: true }).all();
      await (wholeMatches[0] ?? this.findButton(label)).click();
    }
  }

  async openTab(name: keyof Translation['tabs']): Promise<void> {
    await this.page.getByRole('tab', { name: this.text.tabs[name] }).click();
  }

  async enterText(label: string, value: string): Promise<void> {
    await this.findInput(label).fill(value);
  }

  async searchCatalog(query: string): Promise<void> {
    await this.enterText(this.text.catalog.searchLabel, query);
  }

  async openItem(item: CatalogItem): Promise<void> {
    await this.searchCatalog(item.partNumber);
    await this.pressButtons(describeItem(item));
  }

  async pickFile(buttonLabel: string, name: string, content: string): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonLabel);
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  /** Scrolls the list under the middle of the screen to its end. */
  async scrollToEnd(): Promise<void> {
    await this.page.waitForFunction('!document.querySelector("[data-testid=double-tap-guard]")');
    await this.page.mouse.move(160, 250);
    await this.page.mouse.wheel(0, 5000);
  }
}
