import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

function listResultRows() {
  return screen.getAllByRole('button', { name: /, United (States|Kingdom)$/ });
}

describe('the place results for a whole country', () => {
  beforeEach(async () => {
    await renderApp({ place: null });
    await pressButton('Get started');
    await pressButton('Search for a place');
    await enterText('Town or city', 'USA');
  });

  it('mounts only the first 8 rows', () => {
    expect(listResultRows()).toHaveLength(8);
  });

  it('mounts every row on request', async () => {
    await pressButton('Show all 92 places');
    expect(listResultRows()).toHaveLength(92);
  });

  it('returns to 8 rows for the next query', async () => {
    await pressButton('Show all 92 places');
    await enterText('Town or city', 'UK');
    expect(listResultRows()).toHaveLength(8);
  });
});
