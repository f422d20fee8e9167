import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, setAppState } from '@/test/support/launchApp';
import type { FakeServices } from '@/test/fakes/fakeServices';

type Name = string | RegExp;

export async function pressElement(element): Promise<void> {
  await fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name: Name): Promise<void> {
  await pressElement(screen.getByRole('button', { name }));
}

export async function openTab(name: string): Promise<void> {
  await pressElement(screen.getByRole('tab', { name }));
}

export async function enterText(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function searchCatalog(query: string): Promise<void> {
  await enterText('Search the catalogue', query);
}

export async function leaveAppAndReturn(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

/** `item` is the row's label: part number, name and specification, joined by commas. */
export function getStepper(item: string) {
  return screen.getByRole('adjustable', { name: `Quantity of ${item}` });
}

/** Decodes the last URL given to the mail app. Line breaks come back as `\n`. */
export function getSentEmail({ mailLauncher }: FakeServices) {
  const [, to, query] = /^mailto:([^?]*)\?(.*)$/.exec(mailLauncher.openedUrls.at(-1));
  const fields = Object.fromEntries(
    query.split('&').map((field) => field.split('=').map(decodeURIComponent)),
  );
  return {
    to: decodeURIComponent(to),
    cc: fields.cc,
    subject: fields.subject,
    body: fields.body.replaceAll('\r\n', '\n'),
  };
}
