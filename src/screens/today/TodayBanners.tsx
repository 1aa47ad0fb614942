import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '../../components/ui/Banner';
import { listPlantNames, summarizeColdNight } from '../../domain/summarizeColdNight';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatNames } from '../../i18n/formatNames';
import { formatColdNight } from '../../i18n/formatNotification';
import { translate } from '../../i18n/translate';
import { selectTodayWeather, selectUnmarkedPlants } from '../../store/selectors';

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

  const plantIds = states.map(({ plant }) => plant.id);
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
