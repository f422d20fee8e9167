/** Phones hold data in this format. Never edit the fixtures; add new ones for a new format. */

import { TestApp } from '@/test/durability/TestApp';
import { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';
import backup from '@/test/fixtures/format1/backup.json';
import storageDump from '@/test/fixtures/format1/storage.json';

function launchOnDump(): Promise<TestApp> {
  return TestApp.launch(new FakeKeyValueStore(Object.entries(storageDump)));
}

test('the format 1 storage dump opens with the data of the backup taken from it', async () => {
  const app = await launchOnDump();

  expect(app.state.storageStatus.damagedKeys).toEqual([]);
  expect(app.userData).toEqual(backup.data);
});

test('the format 1 storage dump opens with its pending order', async () => {
  const app = await launchOnDump();

  expect(app.state.pendingOrder).toEqual(JSON.parse(storageDump['pendingOrder@4']));
});

test('the format 1 backup imports', async () => {
  const app = await TestApp.launch();

  await app.importFile(JSON.stringify(backup));

  expect((await app.restart()).userData).toEqual(backup.data);
});
