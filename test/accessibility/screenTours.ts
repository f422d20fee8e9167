/** Each tour launches the app once and calls `inspect` in every state that it reaches. */

import { fireEvent, screen } from '@testing-library/react-native';
import { createElement } from 'react';

import type { Language } from '@/constants/languages';
import { describeItem } from '@/domain/catalog/describeItem';
import { findPresetItem } from '@/domain/catalog/presets';
import type { Translation } from '@/locales/translations';
import { NoMailAppError } from '@/services/types';
import { buildBackupText, buildUserData } from '@/test/durability/builders';
import {
  advanceTime,
  createServicesWithData,
  launchApp,
  renderApp,
} from '@/test/support/launchApp';
import { CABLE, OUTLET, OWN_ITEM } from '@/test/support/orderData';
import { causeRenderError, providePickedFile, selectSegment } from '@/test/support/siteActions';
import { enterText, leaveAppAndReturn, openTab, pressButton } from '@/test/support/userActions';

import { buildJapaneseData } from './japaneseData';

interface TourContext {
  language: Language;
  text: Translation;
  /** Fails unless `expectedText` is on the screen, then checks the rendered tree. */
  inspect(expectedText: string): void;
}

/** Presses the button whose label is `label`, or starts with it and a comma. */
async function pressRow(label: string): Promise<void> {
  await pressButton(new RegExp(`^${label}(, |$)`));
}

async function tourFreshInstall({ text, inspect }: TourContext): Promise<void> {
  await launchApp();
  await pressButton(text.catalog.groups.cable);
  await pressButton('VVF');
  await enterText(text.catalog.searchLabel, '2.0');
  inspect(text.catalog.searchAll);
  await enterText(text.catalog.searchLabel, 'WN5001');
  inspect(text.catalog.noMatchHereTitle);
  await enterText(text.catalog.searchLabel, 'ZZZZ');
  inspect(text.catalog.addUnlisted);
  await pressButton(text.common.clearSearch);
  await pressButton(text.catalog.groups.own);
  inspect(text.catalog.noOwnItems.title);
  await openTab(text.tabs.Frequent);
  inspect(text.frequent.emptyTitle);
  await openTab(text.tabs.Cart);
  inspect(text.cart.emptyTitle);
  await openTab(text.tabs.History);
  inspect(text.history.emptyTitle);
  await openTab(text.tabs.Settings);
  await pressRow(text.suppliers.title);
  inspect(text.suppliers.emptyTitle);
}

async function tourItems({ language, text, inspect }: TourContext): Promise<void> {
  const outlet = describeItem(findPresetItem(OUTLET.id, language));
  await launchApp(buildJapaneseData());
  await openTab(text.tabs.Frequent);
  inspect(text.frequent.swipeHint);
  await pressButton(text.stepper.formatEnter(outlet));
  inspect(text.stepper.setQuantity);
  await enterText(text.stepper.quantity, '12000');
  inspect(text.stepper.formatInvalidCount(9999));
  await pressButton(text.common.close);
  await pressButton(outlet);
  inspect(text.item.recentOrders);
  await pressButton(text.item.deleteItem);
  inspect(text.common.delete);
  await pressButton(text.common.cancel);
  await pressButton(text.item.edit);
  await enterText(text.item.fields.name, '');
  await enterText(text.item.fields.partNumber, OWN_ITEM.partNumber);
  await pressButton(text.common.save);
  inspect(text.fieldErrors.required);
  await pressButton(text.common.back);
  inspect(text.common.discardTitle);
}

async function tourCart({ language, text, inspect }: TourContext): Promise<void> {
  const data = buildJapaneseData();
  data.cart.header.deliveryDate = '2027-01-10';
  const services = await launchApp(data);
  services.DatePicker.mockImplementation(({ Container }) => createElement(Container));
  await openTab(text.tabs.Cart);
  inspect(text.cart.pastDateWarning);
  await pressButton(text.cart.useAnyway);
  await pressRow(text.cart.supplier);
  inspect(text.cart.chooseSupplier);
  await pressRow('港電材 品川');
  await pressRow(text.cart.dateLabels.delivery);
  inspect(text.cart.chooseDate);
  await pressButton(text.common.done);
  await pressButton(text.cuts.formatEditLabel(describeItem(findPresetItem(CABLE.id, language))));
  await pressButton(text.cuts.add);
  await pressButton(text.common.save);
  inspect(text.fieldErrors.formatInvalidNumber(9999));
  await pressButton(text.cuts.formatRemoveLabel(2));
  await pressButton(text.common.save);
  await selectSegment(text.cart.fulfillments.pickup);
  await pressButton(text.cart.timesOfDay.asap);
  await pressButton(text.cart.clearLabel);
  inspect(text.common.undo);
  await pressButton(text.common.undo);
  await pressButton(text.cart.createEmail);
  inspect(text.preview.checks.sunday);
  services.mailLauncher.error = new NoMailAppError();
  await pressButton(text.preview.openMailApp);
  inspect(text.preview.handoffFailures.noMailApp);
  await pressButton(text.preview.copyText);
  inspect(text.preview.sentIt);
  await leaveAppAndReturn();
  inspect(text.preview.sentQuestion);
}

async function tourHistory({ text, inspect }: TourContext): Promise<void> {
  await launchApp(buildJapaneseData());
  await openTab(text.tabs.History);
  await enterText(text.history.searchLabel, 'ZZZZ');
  inspect(text.history.noMatchTitle);
  await pressButton(text.history.showAll);
  inspect(text.history.reorder);
  await pressButton(text.siteTotals.title);
  inspect(text.siteTotals.chooseSite);
  await pressRow('桜ハイツ');
  await selectSegment(text.siteTotals.periods.lastMonth);
  inspect(text.siteTotals.emptyTitle);
  await pressButton(text.siteTotals.showAll);
  inspect(text.siteTotals.share);
  await pressRow('桜ハイツ');
  inspect(text.history.emailSection);
  await pressButton(text.preview.resendTitle);
  inspect(text.preview.openMailApp);
  await pressButton(text.common.back);
  await pressButton(text.history.deleteOrder);
  inspect(text.history.deleteTitle);
  await pressButton(text.common.cancel);
  await pressButton(text.history.reorder);
  inspect(text.history.reorderQuestion);
  await pressButton(text.history.addToCart);
  inspect(text.cart.lineNoticesTitle);
}

async function tourSettings({ text, inspect }: TourContext): Promise<void> {
  await launchApp(buildJapaneseData());
  await openTab(text.tabs.Settings);
  await pressRow(text.settings.emailLanguage.title);
  inspect(text.settings.languageName);
  await pressButton(text.settings.emailLanguage.automaticOption);
  await pressRow(text.settings.resetPresets);
  inspect(text.settings.resetTitle);
  await pressButton(text.common.cancel);
  await pressRow(text.settings.senderTitle);
  inspect(text.settings.fields.senderPhone);
  await pressButton(text.common.back);
  await pressRow(text.settings.wordingTitle);
  inspect(text.settings.fields.honorific);
  await pressButton(text.common.back);
  await pressRow(text.suppliers.title);
  inspect(text.suppliers.defaultTag);
  await pressRow('港電材 品川');
  inspect(text.suppliers.editTitle);
  await pressButton(text.suppliers.deleteSupplier);
  inspect(text.suppliers.inUseTitle);
}

async function tourImports({ text, inspect }: TourContext): Promise<void> {
  const services = await launchApp(buildJapaneseData());
  await openTab(text.tabs.Settings);
  providePickedFile(services, 'backup.json', buildBackupText(buildUserData()));
  await pressRow(text.backup.import);
  inspect(text.backup.confirmTitle);
  await pressButton(text.common.cancel);
  providePickedFile(services, 'backup.json', '{');
  await pressRow(text.backup.import);
  inspect(text.backup.rejectedTitle);
  await pressButton(text.common.ok);
  await pressRow(text.csvImport.title);
  inspect(text.csvImport.introTitle);
  providePickedFile(services, 'parts.csv', '品番,品名,単位\nA-1,端子,個\nZG-20,金具,袋\nB-2,油,升');
  await pressButton(text.csvImport.chooseFile);
  inspect(text.csvImport.previewHint);
  await fireEvent.press(screen.getByRole('button', { name: text.csvImport.formatImport(2) }));
  inspect(text.csvImport.importing);
  await advanceTime();
}

async function tourFailures({ language, text, inspect }: TourContext): Promise<void> {
  const services = await createServicesWithData(buildJapaneseData());
  const { keyValueStore } = services;
  keyValueStore.failReads = true;
  await renderApp(services);
  inspect(text.app.loadErrorTitle);
  await screen.unmount();

  keyValueStore.failReads = false;
  const usageKey = [...keyValueStore.values.keys()].find((key) => key.startsWith('usage:'));
  keyValueStore.values.set(usageKey, '{');
  await renderApp(services);
  inspect(text.app.damagedTitle);
  keyValueStore.failWrites = true;
  await openTab(text.tabs.Cart);
  await pressButton(text.stepper.formatIncrease(describeItem(findPresetItem(OUTLET.id, language))));
  inspect(text.app.notSavedTitle);

  await causeRenderError(services, text.cart.dateLabels.delivery);
  inspect(text.app.renderErrorTitle);
}

export const SCREEN_TOURS = {
  'a fresh install': tourFreshInstall,
  'the item screens': tourItems,
  'the Cart and the email preview': tourCart,
  'History and site totals': tourHistory,
  'Settings and suppliers': tourSettings,
  'the imports': tourImports,
  'the failure screens': tourFailures,
};
