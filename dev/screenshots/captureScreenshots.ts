/** Captures every screen state into output/screenshots. An argument filters `variant/state` by a pattern. */

import type { Browser } from 'playwright-core';

import { launchChromium } from '@/dev/browser/launchChromium';
import { PreviewPage } from '@/dev/browser/PreviewPage';
import { servePreview } from '@/dev/browser/servePreview';
import { buildSampleData, findPreset } from '@/dev/sampleData';
import { buildStorageEntries } from '@/dev/screenshots/buildStorageEntries';
import { CATALOG_STATES } from '@/dev/screenshots/catalogStates';
import { FAULT_STATES } from '@/dev/screenshots/faultStates';
import { ORDER_STATES } from '@/dev/screenshots/orderStates';
import type { ScreenState } from '@/dev/screenshots/screenState';
import { SETTINGS_STATES } from '@/dev/screenshots/settingsStates';
import { translations } from '@/locales/translations';

const STATES = [...FAULT_STATES, ...CATALOG_STATES, ...ORDER_STATES, ...SETTINGS_STATES];
const NOW = new Date(2027, 0, 11, 9, 41);
const ANIMATION_WAIT_MS = 700;
const STEP_TIMEOUT_MS = 15_000;

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const VARIANTS = [
  { name: 'light-en', ...LARGE_PHONE, colorScheme: 'light', language: 'en', sample: 'en' },
  { name: 'dark-ja', ...LARGE_PHONE, colorScheme: 'dark', language: 'ja', sample: 'ja' },
  { name: 'small', ...SMALL_PHONE, colorScheme: 'light', language: 'en', sample: 'long' },
] as const;

async function captureState(
  browser: Browser,
  previewUrl: string,
  variant: (typeof VARIANTS)[number],
  state: ScreenState,
): Promise<void> {
  const { viewport, insets, colorScheme, language } = variant;
  const sampleData = buildSampleData(variant.sample, NOW);
  const data = { ...sampleData, ...state.changeData?.(sampleData) };
  const localStorage = (await buildStorageEntries(data)).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport,
    colorScheme,
    locale: language,
    deviceScaleFactor: 2,
    permissions: ['clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] },
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.clock.setSystemTime(NOW);
  if (state.initScript) await page.addInitScript(state.initScript);
  await page.goto(previewUrl + (state.urlQuery ?? ''));
  // The language selects the Japanese forms of shared Han characters.
  await page.evaluate(`document.documentElement.lang = '${language}'`);
  await page.waitForSelector('#root :is(img, [role=heading])', { state: 'attached' });

  const text = translations[language];
  const app = new PreviewPage(page, text);
  await state.enter?.({
    app,
    text,
    data,
    getPreset: (partNumber) => findPreset(partNumber, language),
  });
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await page.screenshot({ path: `output/screenshots/${variant.name}/${state.name}.png` });
  await page.close();
}

async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const previewUrl = await servePreview();
  const browser = await launchChromium();
  await Promise.all(
    VARIANTS.map(async (variant) => {
      for (const state of STATES) {
        const name = `${variant.name}/${state.name}`;
        if (!namePattern.test(name)) continue;
        await captureState(browser, previewUrl, variant, state).catch((error: unknown) => {
          console.error(`${name} failed: ${String(error)}`);
          process.exitCode = 1;
        });
      }
    }),
  );
  await browser.close();
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
