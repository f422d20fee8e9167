import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOwnItem } from '@/domain/catalog/catalogItem';
import { buildList, TIMESTAMP } from '@/test/durability/builders';
import { advanceTime, relaunchApp } from '@/test/support/launchApp';
import { getSharedFile, launchWithSuppliers, providePickedFile } from '@/test/support/siteActions';
import { getLabel, listItemLabels } from '@/test/support/treeQueries';
import { openTab, pressButton } from '@/test/support/userActions';

function buildOwnItem(partNumber: string, name: string) {
  const fields = { name, partNumber, maker: '', spec: '', note: '' };
  return createOwnItem(
    { ...fields, category: 'other', unit: 'pcs', step: 1, isCutLength: false },
    `own-${partNumber}`,
    TIMESTAMP,
  );
}

const ITEMS = [buildOwnItem('AN-8', 'Anchor'), buildOwnItem('WS-6', 'Washer')];
const ITEM_LABELS = ['AN-8, Anchor', 'WS-6, Washer'];
const PART_LIST = [
  'Part number,Name,Unit',
  'AN-8,Anchor,pcs',
  'WS-6,Washer,bag',
  '0012,Hole saw,pcs',
  'GR-1,Grease,gallon',
  '1E3,Drill bit,set',
].join('\r\n');

async function previewFile(services, content, name = 'parts.csv'): Promise<void> {
  providePickedFile(services, name, content);
  await pressButton(/^Import from CSV/);
  await pressButton('Choose a CSV file');
}

async function launchWithPreview(content, name?: string) {
  const services = await launchWithSuppliers('Settings', { items: ITEMS });
  await previewFile(services, content, name);
  return services;
}

function listCounts(): string[] {
  return screen
    .getAllByRole('button', { name: /^(New|Changed|Unchanged|Rejected) \d/ })
    .map(getLabel);
}

async function listOwnItems(): Promise<string[]> {
  await openTab('Catalogue');
  await pressButton('My items');
  return listItemLabels().sort();
}

describe('the CSV preview', () => {
  it('counts new, changed, unchanged and rejected rows', async () => {
    await launchWithPreview(PART_LIST);

    expect(listCounts()).toEqual(['New 2', 'Changed 1', 'Unchanged 1', 'Rejected 1']);
  });

  it('gives the row number and cause of a rejection', async () => {
    await launchWithPreview(PART_LIST);
    await pressButton('Rejected 1');

    expect(screen.getByText(/^Row \d/)).toHaveTextContent('Row 5');
    expect(screen.getByText('“gallon” is not a known unit.')).toBeOnTheScreen();
  });

  it('shows every row of a corrected file after the rejected rows were inspected', async () => {
    const services = await launchWithPreview(PART_LIST);
    await pressButton('Rejected 1');
    providePickedFile(services, 'parts.csv', PART_LIST.replace('gallon', 'pcs'));
    await pressButton('Other file');

    expect(screen.queryAllByText(/^Row \d/)).toHaveLength(5);
  });

  it('changes nothing until the user confirms', async () => {
    await launchWithPreview(PART_LIST);
    await pressButton('Back');

    expect(await listOwnItems()).toEqual(ITEM_LABELS);
  });

  it.each([
    ['a workbook', 'parts.xlsx', 'PK\x03\x04\x14\x00\x06\x00', /Save it as CSV first/],
    ['a missing column', 'parts.csv', 'Name,Unit\nAnchor,pcs', /no “Part number” column/],
  ])('is replaced by the cause for %s', async (_, name, content, message) => {
    await launchWithPreview(content, name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('a CSV import', () => {
  it('stores the accepted rows, with their part numbers as text', async () => {
    const services = await launchWithPreview(PART_LIST);
    await pressButton('Import 3 items');
    await relaunchApp(services);

    expect(await listOwnItems()).toEqual(['0012, Hole saw', '1E3, Drill bit', ...ITEM_LABELS]);
  });

  it('adds nothing the second time', async () => {
    const services = await launchWithPreview(PART_LIST);
    await pressButton('Import 3 items');
    await previewFile(services, PART_LIST);

    expect(listCounts()).toEqual(['New 0', 'Changed 0', 'Unchanged 4', 'Rejected 1']);
    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('starts from the empty "My items" list, which then shows the items', async () => {
    const services = await launchWithSuppliers('Catalogue');
    await pressButton('My items');
    await previewFile(services, '品番,品名\nHS-65,ホールソー');
    await pressButton('Import 1 item');

    expect(listItemLabels()).toEqual(['HS-65, ホールソー']);
  });

  it('shows progress while it reads and saves 10,000 rows', async () => {
    /** Returns the percentages shown after a press on `name`, one for each timer task. */
    async function recordProgress(name: string): Promise<number[]> {
      const percentages = [];
      await fireEvent.press(screen.getByRole('button', { name }));
      for (let bar; (bar = screen.queryByRole('progressbar'));) {
        percentages.push(bar.props['aria-valuenow']);
        await act(async () => jest.advanceTimersToNextTimer());
      }
      return percentages;
    }

    const services = await launchWithSuppliers('Settings');
    const rows = buildList(10_000, (index) => `P-${index},Part ${index}`);
    providePickedFile(services, 'parts.csv', ['Part number,Name', ...rows].join('\n'));
    await pressButton(/^Import from CSV/);

    const readPercentages = await recordProgress('Choose a CSV file');
    const savePercentages = await recordProgress('Import 10,000 items');
    await advanceTime();

    expect(new Set(readPercentages).size).toBeGreaterThan(2);
    expect(savePercentages).not.toEqual([]);
    expect(screen.getByText('10,000 items imported')).toBeOnTheScreen();
  });
});

describe('the export of own items', () => {
  it('imports again unchanged', async () => {
    const items = [...ITEMS, buildOwnItem('=1+1', '端子, "大"')];
    const services = await launchWithSuppliers('Settings', { items });
    await pressButton(/^Export My items as CSV/);
    await previewFile(services, getSharedFile(services).text);

    expect(listCounts()).toEqual(['New 0', 'Changed 0', 'Unchanged 3', 'Rejected 0']);
  });

  it('is a header-only template without own items', async () => {
    const services = await launchWithSuppliers('Settings');
    await pressButton(/^Import from CSV/);
    await pressButton('Export a template');

    expect(getSharedFile(services).text).toMatch(/^\uFEFFName,Part number,.*\s*$/);
  });

  it('reports a failed share', async () => {
    const services = await launchWithSuppliers('Settings', { items: ITEMS });
    services.fileSharer.share.mockRejectedValue(new Error('Disk full'));
    await pressButton(/^Export My items as CSV/);

    expect(screen.getByText(/^Could not share the file/)).toBeOnTheScreen();
  });
});
