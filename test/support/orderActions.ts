import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { describeItem } from '@/domain/catalog/describeItem';
import type { UserData } from '@/domain/userData';
import type { FakeServices } from '@/test/fakes/fakeServices';
import { advanceTime, launchApp } from '@/test/support/launchApp';
import { buildComposableData } from '@/test/support/orderData';
import {
  enterText,
  getStepper,
  leaveAppAndReturn,
  openTab,
  pressButton,
} from '@/test/support/userActions';

export type StepDirection = 'Increase' | 'Decrease';

/** Returns the stepper's value with its unit, such as "20 m". */
export function getQuantity(item: CatalogItem): string {
  return getStepper(describeItem(item)).props['aria-valuetext'];
}

export function queryItemRow(item: CatalogItem) {
  return screen.queryByRole('button', { name: describeItem(item) });
}

export function getCartTab() {
  return screen.getByRole('tab', { name: 'Cart' });
}

export function getStepButton(direction: StepDirection, item: CatalogItem) {
  return screen.getByLabelText(`${direction} ${describeItem(item)}`);
}

export async function pressStepButton(direction: StepDirection, item: CatalogItem): Promise<void> {
  await pressButton(`${direction} ${describeItem(item)}`);
}

/** Sends a responder event, so that `Pressable` itself decides between a tap and a long press. */
export async function sendTouchEvent(
  element,
  eventName: 'responderGrant' | 'responderRelease' | 'responderTerminate',
): Promise<void> {
  await fireEvent(element, eventName, {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX: 0, pageY: 0, timestamp: Date.now() },
  });
}

/** Touches the button for `durationMs` and returns it, still held. */
export async function holdStepButton(
  direction: StepDirection,
  item: CatalogItem,
  durationMs: number,
) {
  const button = getStepButton(direction, item);
  await sendTouchEvent(button, 'responderGrant');
  await advanceTime(durationMs);
  return button;
}

/** Submits `text` with the keyboard's Done key. The sheet stays open after an error. */
export async function enterQuantity(item: CatalogItem, text: string): Promise<void> {
  await pressButton(`Enter quantity of ${describeItem(item)}`);
  await enterText('Quantity', text);
  await fireEvent(screen.getByLabelText('Quantity'), 'submitEditing');
  await advanceTime();
}

/** Both taps arrive before the render that the first one causes. */
export async function pressTwice(name: string | RegExp): Promise<void> {
  const { onClick } = screen.getByRole('button', { name }).props;
  await act(() => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
  await advanceTime();
}

export async function openItemDetail(item: CatalogItem): Promise<void> {
  await pressButton(describeItem(item));
}

export function getFieldValue(label: string): string {
  return screen.getByLabelText(label).props.value;
}

export async function launchOnTab(tab: string, data?: Partial<UserData>): Promise<FakeServices> {
  const services = await launchApp(data);
  await openTab(tab);
  return services;
}

export async function launchOnPreview(data: Partial<UserData> = {}): Promise<FakeServices> {
  const services = await launchOnTab('Cart', { ...buildComposableData(), ...data });
  await pressButton('Create order email');
  return services;
}

export async function openMailAppAndAnswer(answer: 'Yes' | 'No'): Promise<void> {
  await pressButton('Open in mail app');
  await leaveAppAndReturn();
  await pressButton(answer);
}
