import { TimerLine } from '../../src/components/move/TimerLine';
import { TimerRing } from '../../src/components/move/TimerRing';
import { renderApp } from '../support/renderApp';
import { advanceMinutes } from '../support/systemEvents';
import { openPlant, pressButton } from '../support/userActions';
import { findClosest, recordRenders } from './recordRenders';

const GARDEN = { isPro: true, plants: [{ name: 'Tomato' }, { name: 'Basil' }] };

/** Returns the timer component around each rendered element. Null stands for any other element. */
async function listRenderedTimers(app, minuteCount) {
  // The first tick ends the toast and the transition of the setup.
  await advanceMinutes(app, 1);
  const elements = await recordRenders(() => advanceMinutes(app, minuteCount));
  const timers = elements.map((element) => findClosest(element, [TimerRing, TimerLine]));
  return [...new Set(timers.map((timer) => timer?.type.name ?? null))].sort();
}

describe('an idle clock tick', () => {
  it('re-renders nothing on Today', async () => {
    const app = await renderApp(GARDEN);
    expect(await listRenderedTimers(app, 1)).toEqual([]);
  });

  it('re-renders nothing on Plant Detail', async () => {
    const app = await renderApp(GARDEN);
    await openPlant('Tomato');
    expect(await listRenderedTimers(app, 1)).toEqual([]);
  });
});

describe('a timer tick', () => {
  it('re-renders only the timer lines on Today', async () => {
    const app = await renderApp(GARDEN);
    await pressButton('Put all out');
    expect(await listRenderedTimers(app, 30)).toEqual(['TimerLine']);
  });

  it('re-renders only the timer line and ring on Plant Detail', async () => {
    const app = await renderApp(GARDEN);
    await openPlant('Tomato');
    await pressButton('Put out now');
    expect(await listRenderedTimers(app, 1)).toEqual(['TimerLine', 'TimerRing']);
  });
});
