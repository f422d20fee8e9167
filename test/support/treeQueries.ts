import { screen } from '@testing-library/react-native';

export function findAncestor(element, isMatch: (ancestor) => boolean) {
  let ancestor = element.parent;
  while (ancestor && !isMatch(ancestor)) ancestor = ancestor.parent;
  return ancestor;
}

/** A recycling list keeps its rows in the tree in any order. Each cell holds its `index`. */
export function sortByRowIndex<Element>(elements: Element[]): Element[] {
  const getRowIndex = (element) =>
    findAncestor(element, ({ props }) => props.index !== undefined)?.props.index ?? 0;
  return [...elements].sort((first, second) => getRowIndex(first) - getRowIndex(second));
}

export function getLabel({ props }): string {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the item label and the quantity of each rendered row, from top to bottom. */
export function listItemRows(): [item: string, quantity: string][] {
  return sortByRowIndex(screen.queryAllByRole('adjustable')).map((stepper) => [
    getLabel(stepper).replace('Quantity of ', ''),
    stepper.props['aria-valuetext'],
  ]);
}

export function listItemLabels(): string[] {
  return listItemRows().map(([item]) => item);
}
