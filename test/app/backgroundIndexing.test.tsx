import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { describeItem } from '@/domain/catalog/describeItem';
import { en as text } from '@/locales/en';
import { buildOrder } from '@/test/durability/builders';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { advanceTime, launchApp } from '@/test/support/launchApp';
import { OUTLET } from '@/test/support/orderData';
import { listItemLabels } from '@/test/support/treeQueries';

// Indexing runs in timers, so it cannot complete before `advanceTime`.

test('a Catalogue query typed before indexing shows its results afterwards', async () => {
  await render(<App services={createFakeServices()} />);
  await fireEvent.changeText(screen.getByLabelText(text.catalog.searchLabel), OUTLET.partNumber);
  expect(screen.queryByText(text.catalog.noMatchTitle)).toBeNull();
  expect(listItemLabels()).not.toContain(describeItem(OUTLET));

  await advanceTime();

  expect(listItemLabels()[0]).toBe(describeItem(OUTLET));
});

test('a History query typed before indexing shows its results afterwards', async () => {
  await launchApp({ orders: [{ ...buildOrder(0, [OUTLET]), siteName: 'Harbor Tower' }] });
  await fireEvent.press(screen.getByRole('tab', { name: text.tabs.History }));
  await fireEvent.changeText(screen.getByLabelText(text.history.searchLabel), 'harbor');
  expect(screen.queryByText(text.history.noMatchTitle)).toBeNull();

  await advanceTime();

  expect(screen.getByText('Harbor Tower')).toBeOnTheScreen();
});
