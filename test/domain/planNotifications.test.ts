import {
  getFrostAlertTime,
  type PlannedNotification,
  planNotifications,
} from '../../src/domain/planNotifications';
import type { PlantState } from '../../src/domain/types/garden';
import type { Settings } from '../../src/domain/types/settings';
import type { ForecastDay } from '../../src/domain/types/weather';
import {
  buildCompletedPlantState,
  buildForecastDays,
  buildGarden,
  buildPlantState,
  buildWeatherEntry,
  NOW,
  TODAY,
} from '../support/builders';

const PRO_SETTINGS = { isPro: true, reminders: true, frostAlerts: true, heatAlerts: true };

function planGarden(
  plants: PlantState[],
  weather: Partial<ForecastDay> = {},
  settings: Partial<Settings> = {}
) {
  const forecastDays = buildForecastDays(weather);
  return planNotifications(
    buildGarden({ plants, forecastDays, settings: { ...PRO_SETTINGS, ...settings } })
  );
}

function listTodaySchedule(notifications: PlannedNotification[]) {
  return notifications
    .filter(({ date }) => date === TODAY)
    .map(({ time, content }) => `${time} ${content.kind}`)
    .sort();
}

function listDueDates(notifications: PlannedNotification[], kind: string) {
  return notifications.filter(({ content }) => content.kind === kind).map(({ date }) => date);
}

describe('planNotifications', () => {
  const tomato = buildPlantState();

  it.each([{ isPro: false }, { reminders: false, frostAlerts: false, heatAlerts: false }])(
    'plans nothing with %j',
    (settings) => {
      expect(planGarden([tomato], { lowC: 3 }, settings)).toEqual([]);
    }
  );

  it('plans nothing without plants', () => {
    expect(planGarden([], { lowC: 3 })).toEqual([]);
  });

  it.each([
    ['a mild day', {}, ['09:00 putOutReminder', '18:00 bringInReminder']],
    [
      'a cold night',
      { lowC: 3 },
      ['09:00 putOutReminder', '16:00 frostAlert', '18:00 bringInReminder'],
    ],
    ['a frost pause', { lowC: 1 }, ['16:00 frostAlert']],
    ['a heat pause', { highC: 33 }, ['09:00 heatAlert']],
  ])('plans %s', (_description, weather, expected) => {
    expect(listTodaySchedule(planGarden([tomato], weather))).toEqual(expected);
  });

  it.each([
    ['reminders', {}],
    ['frostAlerts', { lowC: 1 }],
    ['heatAlerts', { highC: 33 }],
  ])('omits %s when they are off', (toggle, weather) => {
    expect(listTodaySchedule(planGarden([tomato], weather, { [toggle]: false }))).toEqual([]);
  });

  it.each([{ outcome: 'done' }, { timerStartedAt: NOW }] as const)(
    'omits only the put-out reminder for a move with %j',
    (move) => {
      expect(listTodaySchedule(planGarden([buildPlantState({}, move)], { lowC: 3 }))).toEqual([
        '16:00 frostAlert',
        '18:00 bringInReminder',
      ]);
    }
  );

  it('uses the reminder times of the settings', () => {
    const settings = { putOutTime: '07:15', bringInTime: '20:30' };
    expect(listTodaySchedule(planGarden([tomato], { lowC: 3 }, settings))).toEqual([
      '07:15 putOutReminder',
      '18:30 frostAlert',
      '20:30 bringInReminder',
    ]);
  });

  it('covers 3 tender plants with one frost alert', () => {
    const plantNames = ['Tomato', 'Basil', 'Pepper'];
    const notifications = planGarden(
      plantNames.map((name) => buildPlantState({ name })),
      { lowC: 3 }
    );
    expect(notifications.filter(({ id }) => id === 'frostAlert:2027-05-14')).toMatchObject([
      { content: { coldNight: { plantNames } } },
    ]);
  });

  it('plans 22 notifications for 12 plants in a cold week', () => {
    const plants = Array.from({ length: 12 }, (_, index) =>
      buildPlantState({ name: `Tray ${index}` })
    );
    expect(planGarden(plants, { lowC: 3 })).toHaveLength(22);
  });

  it('plans a frost alert for the date of an entered low', () => {
    const garden = buildGarden({
      plants: [tomato],
      settings: PRO_SETTINGS,
      forecastDays: buildForecastDays({ source: 'typical', lowC: 15 }),
      weatherEntries: [buildWeatherEntry({ date: '2027-05-17', lowC: 1 })],
    });
    expect(listDueDates(planNotifications(garden), 'frostAlert')).toEqual(['2027-05-17']);
  });

  it('applies the margin to a typical low', () => {
    const notifications = planGarden([tomato], { source: 'typical', lowC: 12 });
    expect(listTodaySchedule(notifications)).toContain('16:00 frostAlert');
  });

  it('assumes that an unmarked last day drops back after 3 dates', () => {
    const notifications = planGarden([buildPlantState({ currentDay: 10 })]);
    expect(listDueDates(notifications, 'bringInReminder')[0]).toBe('2027-05-17');
  });

  it('begins reminders on startDate', () => {
    const notifications = planGarden([buildPlantState({ startDate: '2027-05-19' })]);
    expect(listDueDates(notifications, 'putOutReminder')).toEqual(['2027-05-19', '2027-05-20']);
  });

  it('ends frost alerts with aftercare', () => {
    const state = buildCompletedPlantState({ aftercareEndDate: '2027-05-15' });
    expect(listDueDates(planGarden([state], { lowC: 3 }), 'frostAlert')).toEqual([
      '2027-05-14',
      '2027-05-15',
    ]);
  });

  it.each([
    ['is active', ['2027-05-20'], tomato],
    [
      'was completed today',
      ['2027-05-20'],
      buildPlantState({ currentDay: 10 }, { outcome: 'done' }),
    ],
    ['is in aftercare', ['2027-05-20'], buildCompletedPlantState()],
    ['has no aftercare', [], buildCompletedPlantState({ aftercareEndDate: null })],
    ['starts later', ['2027-06-10'], buildPlantState({ startDate: '2027-06-10' })],
  ])('for a plant that %s prompts to open the app on %j', (_description, expectedDates, state) => {
    expect(listDueDates(planGarden([state]), 'openAppPrompt')).toEqual(expectedDates);
  });
});

describe('getFrostAlertTime', () => {
  it.each([
    ['11:45', '09:45'],
    ['02:10', '00:10'],
    ['01:30', '00:00'],
  ])('for a bringInTime of %s is %s', (bringInTime, expected) => {
    expect(getFrostAlertTime(bringInTime)).toBe(expected);
  });
});
