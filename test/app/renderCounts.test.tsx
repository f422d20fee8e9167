import { screen } from '@testing-library/react-native';

import { listRenderedComponents, type Fiber } from '@/bench/screens/listRenderedComponents';
import { ItemRow } from '@/components/items/ItemRow';
import { launchApp } from '@/test/support/launchApp';
import { getQuantity, getStepButton } from '@/test/support/orderActions';
import { buildCart, CABLE, CABLE_ROLL } from '@/test/support/orderData';
import { pressElement } from '@/test/support/userActions';

const mockRenderListener = jest.fn();

// A Profiler above the app calls the listener on every commit.
jest.mock('@/app/App', () => {
  const { Profiler } = jest.requireActual('react');
  const { App } = jest.requireActual('@/app/App');
  return {
    App: (props) => (
      <Profiler id="app" onRender={mockRenderListener}>
        <App {...props} />
      </Profiler>
    ),
  };
});

function getCommittedRootFiber(): Fiber {
  let fiber = screen.root.unstable_fiber;
  while (fiber.return) fiber = fiber.return;
  return fiber.stateNode.current;
}

/** Names the item row or the tab button that contains `fiber`, or else `fiber` itself. */
function describeOwner(fiber: Fiber): string {
  for (let ancestor = fiber; ancestor; ancestor = ancestor.return) {
    const { type, memoizedProps: props } = ancestor;
    if (type === ItemRow.type) return `row ${props.item.id}`;
    if (type?.name === 'TabButton') return `tab ${props.name}`;
  }
  return `other ${fiber.type.displayName ?? fiber.type.name}`;
}

async function listOwnersRenderedByPress(button): Promise<string[]> {
  const owners = new Set<string>();
  mockRenderListener.mockImplementation(() => {
    for (const fiber of listRenderedComponents(getCommittedRootFiber())) {
      owners.add(describeOwner(fiber));
    }
  });
  await pressElement(button);
  mockRenderListener.mockReset();
  return [...owners];
}

describe('a stepper tap in the Catalogue', () => {
  test('renders its row and the Cart tab when it adds a line', async () => {
    await launchApp({ cart: buildCart([[CABLE_ROLL, 1]]) });

    const owners = await listOwnersRenderedByPress(getStepButton('Increase', CABLE));

    expect(owners).toEqual([`row ${CABLE.id}`, 'tab Cart']);
  });

  test('renders only its row when it changes a quantity', async () => {
    await launchApp({
      cart: buildCart([
        [CABLE_ROLL, 1],
        [CABLE, 10],
      ]),
    });

    const owners = await listOwnersRenderedByPress(getStepButton('Increase', CABLE));

    expect(getQuantity(CABLE)).toBe('20 m');
    expect(owners).toEqual([`row ${CABLE.id}`]);
  });

  test('writes one key, the cart', async () => {
    const { keyValueStore } = await launchApp({ cart: buildCart([[CABLE_ROLL, 1]]) });
    keyValueStore.changedKeys.length = 0;

    await pressElement(getStepButton('Increase', CABLE));

    expect(keyValueStore.changedKeys).toEqual([expect.stringMatching(/^cart@\d+$/)]);
  });
});
