import { screen } from '@testing-library/react-native';

/** A component that renders creates new props objects for the elements that it returns. */
function getPropsByElement() {
  const elements = screen.UNSAFE_root.findAll(() => true);
  return new Map(elements.map((element) => [element, element.props]));
}

/** Returns the elements that were mounted, or that received new props, during performUpdate. */
export async function recordRenders(performUpdate: () => Promise<unknown>) {
  const previousPropsByElement = getPropsByElement();
  await performUpdate();
  return [...getPropsByElement()]
    .filter(([element, props]) => props !== previousPropsByElement.get(element))
    .map(([element]) => element);
}

/** Returns element or its nearest ancestor with one of componentTypes, or null. */
export function findClosest(element, componentTypes) {
  if (!element || componentTypes.includes(element.type)) return element;
  return findClosest(element.parent, componentTypes);
}
