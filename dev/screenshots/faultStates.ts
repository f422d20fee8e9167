import type { ScreenState } from '@/dev/screenshots/screenState';
import { describeItem } from '@/domain/catalog/describeItem';

/** Returns a script that makes each read of a key that starts with `keyPrefix` return `result`. */
function buildReadOverride(keyPrefix: string, result: string): string {
  return `{
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key.startsWith('${keyPrefix}') ? ${result} : getItem.call(this, key);
    };
  }`;
}

const PENDING_READ = 'new Promise(() => {})';
const FAILED_READ = "Promise.reject(new Error('Injected read failure'))";

export const FAULT_STATES: ScreenState[] = [
  { name: 'app-splash', initScript: buildReadOverride('manifest', PENDING_READ) },
  { name: 'app-load-error', initScript: buildReadOverride('manifest', FAILED_READ) },
  { name: 'app-damaged-data', initScript: buildReadOverride('suppliers', "'{'") },
  {
    name: 'app-not-saved',
    initScript: "Storage.prototype.setItem = () => { throw new Error('Injected write failure') }",
    enter: ({ app, text, getPreset }) =>
      app.pressButtons(text.stepper.formatIncrease(describeItem(getPreset('VVF1.6-3C')))),
  },
  {
    name: 'app-render-error',
    async enter({ app }) {
      // The Cart reads the date while it renders.
      await app.page.getByRole('tablist').waitFor();
      await app.page.evaluate(
        "Date.prototype.getDay = () => { throw new Error('Injected render error') }; 0",
      );
      await app.openTab('Cart');
    },
  },
  {
    name: 'history-loading',
    initScript: buildReadOverride('order:', PENDING_READ),
    enter: ({ app }) => app.openTab('History'),
  },
];
