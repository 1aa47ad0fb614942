import { listDates, type LocalDate, type LocalDateTime, type LocalTime } from './dates';
import { isAwaitingPutOut } from './exposureTimer';
import { isInAftercare } from './aftercare';
import { PLAN_DAY_COUNT } from './paths';
import { listPlantNames } from './plantLists';
import { projectPlant } from './projectPlant';
import { type ColdNight, summarizeColdNight } from './summarizeColdNight';
import type { Garden, PlantState } from './types/garden';

const FROST_ALERT_LEAD_HOURS = 2;
const OPEN_APP_PROMPT_TIME = '12:00';

type PlantListKind = 'putOutReminder' | 'bringInReminder' | 'heatAlert';

export type NotificationContent =
  | { kind: PlantListKind | 'timer'; plantNames: string[] }
  | { kind: 'frostAlert'; coldNight: ColdNight }
  | { kind: 'openAppPrompt' };

export interface PlannedNotification extends LocalDateTime {
  id: string;
  content: NotificationContent;
}

/** The result is clamped to 00:00, so that the alert stays on its date. */
export function getFrostAlertTime(bringInTime: LocalTime): LocalTime {
  const hour = Number(bringInTime.slice(0, 2)) - FROST_ALERT_LEAD_HOURS;
  return hour < 0 ? '00:00' : String(hour).padStart(2, '0') + bringInTime.slice(2);
}

function buildNotification(
  date: LocalDate,
  time: LocalTime,
  content: NotificationContent
): PlannedNotification {
  return { id: `${content.kind}:${date}`, date, time, content };
}

function needsBringInReminder({ move }: PlantState): boolean {
  if (!move?.bringInTonight) return false;
  return move.minutesOutside > 0 || move.timerStartedAt !== null;
}

function planDate(garden: Garden, date: LocalDate, states: PlantState[]): PlannedNotification[] {
  const { reminders, heatAlerts, frostAlerts, putOutTime, bringInTime } = garden.settings;
  const notifications: PlannedNotification[] = [];

  function addPlantList(
    kind: PlantListKind,
    time: LocalTime,
    isIncluded: (state: PlantState) => boolean
  ): void {
    const plantNames = listPlantNames(states.filter(isIncluded));
    if (plantNames.length > 0) {
      notifications.push(buildNotification(date, time, { kind, plantNames }));
    }
  }

  if (reminders) {
    addPlantList('putOutReminder', putOutTime, ({ move }) => isAwaitingPutOut(move));
    addPlantList('bringInReminder', bringInTime, needsBringInReminder);
  }
  if (heatAlerts) {
    addPlantList('heatAlert', putOutTime, ({ move }) => move?.reason.code === 'heat');
  }
  const coldNight = frostAlerts && summarizeColdNight(states, garden.weatherByDate[date]);
  if (coldNight) {
    const time = getFrostAlertTime(bringInTime);
    notifications.push(buildNotification(date, time, { kind: 'frostAlert', coldNight }));
  }
  return notifications;
}

/** Returns lastDate, or the first start date when every plant starts after lastDate. */
function findOpenAppPromptDate(states: PlantState[], lastDate: LocalDate): LocalDate | null {
  if (states.some((state) => isInAftercare(state, lastDate))) return lastDate;
  const startDates = states
    .filter(({ plant }) => plant.status !== 'complete')
    .map(({ plant }) => plant.startDate)
    .sort();
  if (startDates.length === 0) return null;
  return startDates[0] > lastDate ? startDates[0] : lastDate;
}

/**
 * Plans the Pro alerts and reminders for today and the next 6 dates, assuming that the gardener
 * marks nothing. The result includes today's notifications whose time has passed.
 */
export function planNotifications(garden: Garden): PlannedNotification[] {
  const { isPro, reminders, frostAlerts, heatAlerts } = garden.settings;
  if (!isPro || !(reminders || frostAlerts || heatAlerts)) return [];

  const dates = listDates(garden.today, PLAN_DAY_COUNT);
  const projections = garden.plants.map((state) =>
    projectPlant(state, dates, garden.weatherByDate, 'unmarked')
  );
  const notifications = dates.flatMap((date, index) => {
    const states = projections.map((projection) => projection[index]);
    return planDate(garden, date, states);
  });

  const lastStates = projections.map((projection) => projection[dates.length - 1]);
  const promptDate = findOpenAppPromptDate(lastStates, dates[dates.length - 1]);
  if (!promptDate) return notifications;
  const prompt = buildNotification(promptDate, OPEN_APP_PROMPT_TIME, { kind: 'openAppPrompt' });
  return [...notifications, prompt];
}
