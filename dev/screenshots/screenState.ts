import type { PreviewPage } from '@/dev/browser/PreviewPage';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import type { UserData } from '@/domain/userData';
import type { Translation } from '@/locales/translations';

export interface StateContext {
  app: PreviewPage;
  text: Translation;
  data: UserData;
  getPreset(partNumber: string): CatalogItem;
}

export interface ScreenState {
  name: string;
  /** Returns the collections that differ from the sample data. */
  changeData?(data: UserData): Partial<UserData>;
  /** JavaScript that runs in the page before the app starts, to inject a fault. */
  initScript?: string;
  urlQuery?: string;
  /** Takes the app from its launch to this state. */
  enter?(context: StateContext): Promise<unknown>;
}
