import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '../../components/ui/Banner';
import { useClockValue } from '../../components/ui/useClockValue';
import { addCalendarDays, MINUTE_MS } from '../../domain/dates';
import { listPlantIds, listPlantNames } from '../../domain/plantLists';
import { listPlantsAtRisk, summarizeColdNight } from '../../domain/summarizeColdNight';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatNames } from '../../i18n/formatNames';
import { formatColdNight, formatNightLow } from '../../i18n/formatNotification';
import { translate } from '../../i18n/translate';
import { selectTodayWeather, selectUnmarkedPlants } from '../../store/selectors';

const MORNING_TIME = '06:00';

/** Keeps last night's warning after midnight, because the coldest hours are still to come. */
export function OvernightBanner(): ReactElement | null {
  const { units, toLocalDateTime } = useDisplay();
  const { plants, today, weatherByDate } = usePlanner((state) => state.garden);
  const isBeforeMorning = useClockValue(
    MINUTE_MS,
    (now) => toLocalDateTime(now).time < MORNING_TIME
  );
  const lastNight = weatherByDate[addCalendarDays(today, -1)];
  if (!isBeforeMorning || !lastNight) return null;

  const names = listPlantsAtRisk(plants, lastNight);
  if (names.length === 0) return null;
  const title = translate('coldNight.untilMorning', { names: formatNames(names) });
  return (
    <Banner
      tone="cold"
      icon="moon"
      title={title}
      message={`${formatNightLow(lastNight, units)}.`}
    />
  );
}

export function ColdNightBanner(): ReactElement | null {
  const { units } = useDisplay();
  const plants = usePlanner((state) => state.garden.plants);
  const coldNight = summarizeColdNight(plants, usePlanner(selectTodayWeather));
  if (!coldNight) return null;

  const { title, body } = formatColdNight(coldNight, units);
  return <Banner tone="cold" icon="snow" title={title} message={body} />;
}

export function UnmarkedMovesBanner(): ReactElement | null {
  const { answerUnmarkedMoves } = useActions();
  const states = usePlanner(useShallow(selectUnmarkedPlants));
  if (states.length === 0) return null;

  const plantIds = listPlantIds(states);
  const values = { count: states.length, names: formatNames(listPlantNames(states)) };
  return (
    <Banner
      tone="primary"
      icon="help-circle-outline"
      title={translate('today.unmarkedTitle', values)}
      message={translate('today.unmarkedMessage', values)}
      actions={[
        {
          label: translate('today.unmarkedYes'),
          onPress: () => answerUnmarkedMoves(plantIds, true),
        },
        {
          label: translate('today.unmarkedNo'),
          onPress: () => answerUnmarkedMoves(plantIds, false),
        },
      ]}
    />
  );
}
