/** Each traversal launches the app once and calls `checkScreen` in every state that it reaches. */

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

interface TraversalContext {
  language: Language;
  text: Translation;
  /** Fails unless `expectedText` is on the screen, then checks the rendered tree. */
  checkScreen(expectedText: string): void;
}

/** Presses the button whose label is `label`, or starts with it and a comma. */
async function pressRow(label: string): Promise<void> {
  await pressButton(new RegExp(`^${label}(, |$)`));
}

async function traverseFreshInstall({ text, checkScreen }: TraversalContext): Promise<void> {
  await launchApp();
  await pressButton(text.catalog.groups.cable);
  await pressButton('VVF');
  await enterText(text.catalog.searchLabel, '2.0');
  checkScreen(text.catalog.searchAll);
  await enterText(text.catalog.searchLabel, 'WN5001');
  checkScreen(text.catalog.noMatchHereTitle);
  await enterText(text.catalog.searchLabel, 'ZZZZ');
  checkScreen(text.catalog.addUnlisted);
  await pressButton(text.common.clearSearch);
  await pressButton(text.catalog.groups.own);
  checkScreen(text.catalog.noOwnItems.title);
  await openTab(text.tabs.Frequent);
  checkScreen(text.frequent.emptyTitle);
  await openTab(text.tabs.Cart);
  checkScreen(text.cart.emptyTitle);
  await openTab(text.tabs.History);
  checkScreen(text.history.emptyTitle);
  await openTab(text.tabs.Settings);
  await pressRow(text.suppliers.title);
  checkScreen(text.suppliers.emptyTitle);
}

async function traverseItems({ language, text, checkScreen }: TraversalContext): Promise<void> {
  const outlet = describeItem(findPresetItem(OUTLET.id, language));
  await launchApp(buildJapaneseData());
  await openTab(text.tabs.Frequent);
  checkScreen(text.frequent.swipeHint);
  await pressButton(text.stepper.formatEnter(outlet));
  checkScreen(text.stepper.setQuantity);
  await enterText(text.stepper.quantity, '12000');
  checkScreen(text.stepper.formatInvalidCount(9999));
  await pressButton(text.common.close);
  await pressButton(outlet);
  checkScreen(text.item.recentOrders);
  await pressButton(text.item.deleteItem);
  checkScreen(text.common.delete);
  await pressButton(text.common.cancel);
  await pressButton(text.item.edit);
  await enterText(text.item.fields.name, '');
  await enterText(text.item.fields.partNumber, OWN_ITEM.partNumber);
  await pressButton(text.common.save);
  checkScreen(text.fieldErrors.required);
  await pressButton(text.common.back);
  checkScreen(text.common.discardTitle);
}

async function traverseCart({ language, text, checkScreen }: TraversalContext): Promise<void> {
  const data = buildJapaneseData();
  data.cart.header.deliveryDate = '2027-01-10';
  const services = await launchApp(data);
  services.DatePicker.mockImplementation(({ Container }) => createElement(Container));
  await openTab(text.tabs.Cart);
  checkScreen(text.cart.pastDateWarning);
  await pressButton(text.cart.useAnyway);
  await pressRow(text.cart.supplier);
  checkScreen(text.cart.chooseSupplier);
  await pressRow('港電材 品川');
  await pressRow(text.cart.dateLabels.delivery);
  checkScreen(text.cart.chooseDate);
  await pressButton(text.common.done);
  await pressButton(text.cuts.formatEditLabel(describeItem(findPresetItem(CABLE.id, language))));
  await pressButton(text.cuts.add);
  await pressButton(text.common.save);
  checkScreen(text.fieldErrors.formatInvalidNumber(9999));
  await pressButton(text.cuts.formatRemoveLabel(2));
  await pressButton(text.common.save);
  await selectSegment(text.cart.fulfillments.pickup);
  await pressButton(text.cart.timesOfDay.asap);
  await pressButton(text.cart.clearLabel);
  checkScreen(text.common.undo);
  await pressButton(text.common.undo);
  await pressButton(text.cart.createEmail);
  checkScreen(text.preview.checks.sunday);
  services.mailLauncher.error = new NoMailAppError();
  await pressButton(text.preview.openMailApp);
  checkScreen(text.preview.handoffFailures.noMailApp);
  await pressButton(text.preview.copyText);
  checkScreen(text.preview.sentIt);
  await leaveAppAndReturn();
  checkScreen(text.preview.sentQuestion);
}

async function traverseHistory({ text, checkScreen }: TraversalContext): Promise<void> {
  await launchApp(buildJapaneseData());
  await openTab(text.tabs.History);
  await enterText(text.history.searchLabel, 'ZZZZ');
  checkScreen(text.history.noMatchTitle);
  await pressButton(text.history.showAll);
  checkScreen(text.history.reorder);
  await pressButton(text.siteTotals.title);
  checkScreen(text.siteTotals.chooseSite);
  await pressRow('桜ハイツ');
  await selectSegment(text.siteTotals.periods.lastMonth);
  checkScreen(text.siteTotals.emptyTitle);
  await pressButton(text.siteTotals.showAll);
  checkScreen(text.siteTotals.share);
  await pressRow('桜ハイツ');
  checkScreen(text.history.emailSection);
  await pressButton(text.preview.resendTitle);
  checkScreen(text.preview.openMailApp);
  await pressButton(text.common.back);
  await pressButton(text.history.deleteOrder);
  checkScreen(text.history.deleteTitle);
  await pressButton(text.common.cancel);
  await pressButton(text.history.reorder);
  checkScreen(text.history.reorderQuestion);
  await pressButton(text.history.addToCart);
  checkScreen(text.cart.lineNoticesTitle);
}

async function traverseSettings({ text, checkScreen }: TraversalContext): Promise<void> {
  await launchApp(buildJapaneseData());
  await openTab(text.tabs.Settings);
  await pressRow(text.settings.emailLanguage.title);
  checkScreen(text.settings.languageName);
  await pressButton(text.settings.emailLanguage.automaticOption);
  await pressRow(text.settings.resetPresets);
  checkScreen(text.settings.resetTitle);
  await pressButton(text.common.cancel);
  await pressRow(text.settings.senderTitle);
  checkScreen(text.settings.fields.senderPhone);
  await pressButton(text.common.back);
  await pressRow(text.settings.wordingTitle);
  checkScreen(text.settings.fields.honorific);
  await pressButton(text.common.back);
  await pressRow(text.suppliers.title);
  checkScreen(text.suppliers.defaultTag);
  await pressRow('港電材 品川');
  checkScreen(text.suppliers.editTitle);
  await pressButton(text.suppliers.deleteSupplier);
  checkScreen(text.suppliers.inUseTitle);
}

async function traverseImports({ text, checkScreen }: TraversalContext): Promise<void> {
  const services = await launchApp(buildJapaneseData());
  await openTab(text.tabs.Settings);
  providePickedFile(services, 'backup.json', buildBackupText(buildUserData()));
  await pressRow(text.backup.import);
  checkScreen(text.backup.confirmTitle);
  await pressButton(text.common.cancel);
  providePickedFile(services, 'backup.json', '{');
  await pressRow(text.backup.import);
  checkScreen(text.backup.rejectedTitle);
  await pressButton(text.common.ok);
  await pressRow(text.csvImport.title);
  checkScreen(text.csvImport.introTitle);
  providePickedFile(services, 'parts.csv', '品番,品名,単位\nA-1,端子,個\nZG-20,金具,袋\nB-2,油,升');
  await pressButton(text.csvImport.chooseFile);
  checkScreen(text.csvImport.previewHint);
  await fireEvent.press(screen.getByRole('button', { name: text.csvImport.formatImport(2) }));
  checkScreen(text.csvImport.importing);
  await advanceTime();
}

async function traverseFailures({ language, text, checkScreen }: TraversalContext): Promise<void> {
  const services = await createServicesWithData(buildJapaneseData());
  const { keyValueStore } = services;
  keyValueStore.failReads = true;
  await renderApp(services);
  checkScreen(text.app.loadErrorTitle);
  await screen.unmount();

  keyValueStore.failReads = false;
  const usageKey = [...keyValueStore.values.keys()].find((key) => key.startsWith('usage:'));
  keyValueStore.values.set(usageKey, '{');
  await renderApp(services);
  checkScreen(text.app.damagedTitle);
  keyValueStore.failWrites = true;
  await openTab(text.tabs.Cart);
  await pressButton(text.stepper.formatIncrease(describeItem(findPresetItem(OUTLET.id, language))));
  checkScreen(text.app.notSavedTitle);

  await causeRenderError(services, text.cart.dateLabels.delivery);
  checkScreen(text.app.renderErrorTitle);
}

export const SCREEN_TRAVERSALS = {
  'a fresh install': traverseFreshInstall,
  'the item screens': traverseItems,
  'the Cart and the email preview': traverseCart,
  'History and site totals': traverseHistory,
  'Settings and suppliers': traverseSettings,
  'the imports': traverseImports,
  'the failure screens': traverseFailures,
};
