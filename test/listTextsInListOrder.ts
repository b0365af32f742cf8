import { screen } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByText>;

function findItemIndex(element: Element | null): number {
  if (!element) throw new Error('The element is not inside a list cell');
  return element.props.index ?? findItemIndex(element.parent);
}

/** Lists matching texts by item index. FlashList recycles its cells, so tree order differs. */
export function listTextsInListOrder(pattern: RegExp): string[] {
  return screen
    .queryAllByText(pattern)
    .sort((left, right) => findItemIndex(left) - findItemIndex(right))
    .map((element) => element.props.children);
}
