import { screen } from '@testing-library/react-native';

import { createServicesWithData, renderApp } from '@/test/support/launchApp';
import { causeRenderError, getSharedFile, launchWithSuppliers } from '@/test/support/siteActions';
import {
  buildCartFromLines,
  buildCartLine,
  buildOrderAt,
  buildSiteData,
  buildOrderLine,
  OUTLET,
  VVF,
} from '@/test/support/siteData';
import { listItemRows } from '@/test/support/treeQueries';
import { leaveAppAndReturn, openTab, pressButton } from '@/test/support/userActions';

const DATA = buildSiteData({
  cart: buildCartFromLines([buildCartLine(VVF, 50)]),
  orders: [buildOrderAt('2027-01-04T10:00', [buildOrderLine(OUTLET, 4)])],
});

describe('the load error screen', () => {
  it.each([
    ['a failed read', (store) => (store.failReads = true), /storage did not respond/],
    ['a missing manifest', (store) => store.values.delete('manifest'), /missing or damaged/],
    [
      'a newer format',
      (store) => store.values.set('manifest', '{"formatVersion":2}'),
      /newer version/,
    ],
  ])('names %s and writes nothing', async (_, injectFault, message) => {
    const services = await createServicesWithData(DATA);
    injectFault(services.keyValueStore);
    await renderApp(services);
    await leaveAppAndReturn();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
    expect(services.keyValueStore.changedKeys).toEqual([]);
  });
});

describe('a damaged value', () => {
  async function launchWithDamagedKey(keyPrefix: string): Promise<void> {
    const services = await createServicesWithData(DATA);
    const { values } = services.keyValueStore;
    values.set(
      [...values.keys()].find((key) => key.startsWith(keyPrefix)),
      '{"trunca',
    );
    await renderApp(services);
  }

  it.each([
    ['suppliers:', 'suppliers'],
    ['order:', 'History'],
  ])('under %s is reported as "%s", and the cart is intact', async (keyPrefix, area) => {
    await launchWithDamagedKey(keyPrefix);
    await openTab('Cart');

    expect(screen.getByText(`Affected: ${area}.`, { exact: false })).toBeOnTheScreen();
    expect(listItemRows()).toEqual([[VVF, '50 m']]);
  });

  it('is named when it is the manifest', async () => {
    await launchWithDamagedKey('manifest');

    expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
    expect(screen.queryByText(/Affected: \./)).toBeNull();
  });

  it('is no longer reported after "OK"', async () => {
    await launchWithDamagedKey('suppliers:');
    await pressButton('OK');

    expect(screen.queryByText('Some saved data was damaged')).toBeNull();
  });
});

describe('the recovery screen', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithSuppliers('Cart', DATA);
    await pressButton(`Increase ${VVF}`);
    await causeRenderError(services, 'Delivery date');
  });

  it('exports a backup of the current data', async () => {
    await pressButton('Export backup');

    expect(JSON.parse(getSharedFile(services).text).data).toMatchObject({
      cart: { lines: [buildCartLine(VVF, 60)] },
      orders: DATA.orders,
      suppliers: DATA.suppliers,
    });
  });

  it('reports a failed export', async () => {
    services.fileSharer.share.mockRejectedValue(new Error('Disk full'));
    await pressButton('Export backup');

    expect(screen.getByText(/could not be written or shared/)).toBeOnTheScreen();
  });

  it('returns to the app with its data on "Try again"', async () => {
    await pressButton('Try again');
    await openTab('Cart');

    expect(listItemRows()).toEqual([[VVF, '60 m']]);
  });
});
