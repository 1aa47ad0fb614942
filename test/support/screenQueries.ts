import { screen } from '@testing-library/react-native';

// Like every query of the library, these skip the screens that another screen covers.

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

/** plantName must not contain regular expression syntax. */
export function getCard(plantName = 'Tomato') {
  return screen.getByRole('button', { name: new RegExp(`^${plantName}, `) });
}

export function getDoneCheckbox(plantName = 'Tomato') {
  return screen.getByRole('checkbox', { name: `Mark ${plantName} done` });
}

export function listAccessibleNames(role: string, name?: RegExp) {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
