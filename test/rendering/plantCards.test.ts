import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { PlantCard } from '../../src/components/plant/PlantCard';
import { HOUR_MS } from '../../src/domain/dates';
import { renderApp, runAndFlush } from '../support/renderApp';
import { getDoneCheckbox } from '../support/screenQueries';
import { advanceTimers, pressElement, pullToRefresh } from '../support/userActions';
import { findClosest, recordRenders } from './recordRenders';

const THREE_PLANTS = [{ name: 'Tomato' }, { name: 'Basil' }, { name: 'Pepper' }];
const MANY_PLANTS = Array.from({ length: 200 }, (_, index) => ({ name: `Plant ${index + 1}` }));

const VIEWPORT = { width: 390, height: 800 };
const CARD_HEIGHT = 200;
/** FlatList mounts one batch of cards per timer. This many batches could mount all 200 cards. */
const BATCH_COUNT = 20;

function getPlantName(card) {
  return card.props.state.plant.name;
}

async function listRenderedCards(performUpdate) {
  const elements = await recordRenders(performUpdate);
  const cards = new Set(elements.flatMap((element) => findClosest(element, [PlantCard]) ?? []));
  return [...cards].map(getPlantName);
}

function listMountedCards() {
  return screen.UNSAFE_getAllByType(PlantCard).map(getPlantName);
}

/** Sends the layout events that a phone sends, until the list has filled its window. */
async function layOutList() {
  const list = screen.UNSAFE_getByType(FlatList);
  const scrollView = list.findByType('RCTScrollView');
  const contentHeight = (MANY_PLANTS.length / list.props.numColumns) * CARD_HEIGHT;
  await runAndFlush(() => {
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
    fireEvent(scrollView, 'contentSizeChange', VIEWPORT.width, contentHeight);
  });
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex += 1) {
    screen.UNSAFE_getAllByType(PlantCard).forEach((card, index) => {
      const y = Math.floor(index / list.props.numColumns) * CARD_HEIGHT;
      const layout = { x: 0, y, width: VIEWPORT.width, height: CARD_HEIGHT };
      fireEvent(card, 'layout', { nativeEvent: { layout } });
    });
    await advanceTimers(100);
  }
}

describe('plant cards', () => {
  it('re-renders only the card of the plant that is marked done', async () => {
    await renderApp({ isPro: true, plants: THREE_PLANTS });
    const plantNames = await listRenderedCards(() => pressElement(getDoneCheckbox('Basil')));
    expect(plantNames).toEqual(['Basil']);
  });

  it('re-renders no card when a refresh returns the same weather', async () => {
    const app = await renderApp({ isPro: true, plants: THREE_PLANTS });
    app.clock.advanceBy(HOUR_MS);
    expect(await listRenderedCards(pullToRefresh)).toEqual([]);
    expect(screen.getByText(/updated 08:40/)).toBeOnTheScreen();
  });

  it('re-renders every card when a refresh returns frost', async () => {
    const app = await renderApp({ isPro: true, plants: THREE_PLANTS });
    app.devSettings.setState({ forecast: 'frost' });
    expect(await listRenderedCards(pullToRefresh)).toEqual(['Tomato', 'Basil', 'Pepper']);
  });

  it('mounts at most 10 of 200 cards before layout', async () => {
    await renderApp({ isPro: true, notificationPermission: 'denied', plants: MANY_PLANTS });
    expect(listMountedCards().length).toBeLessThanOrEqual(10);
  });

  it('mounts only the cards near the viewport after layout', async () => {
    await renderApp({ isPro: true, notificationPermission: 'denied', plants: MANY_PLANTS });
    await layOutList();
    expect(listMountedCards()).toContain('Plant 12');
    expect(listMountedCards()).not.toContain('Plant 40');
  });
});
