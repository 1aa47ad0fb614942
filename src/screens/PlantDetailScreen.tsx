import { type ReactElement, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { WeekPlanCard } from '../components/plan/WeekPlanCard';
import { DeletePlantButton } from '../components/plant/DeletePlantButton';
import { PathProgressCard } from '../components/plant/PathProgressCard';
import { Banner } from '../components/ui/Banner';
import { IconButton } from '../components/ui/IconButton';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { Section } from '../components/ui/Section';
import { buildWeekPlan } from '../domain/buildWeekPlan';
import { getTimer } from '../domain/exposureTimer';
import { selectCareTip } from '../domain/selectCareTip';
import { useActions, usePlanner } from '../hooks/usePlanner';
import { useIsReadOnly, usePlantState } from '../hooks/usePlantState';
import { useDisplay } from '../i18n/DisplayContext';
import { translate } from '../i18n/translate';
import { selectIsPro } from '../store/selectors';
import {
  AftercareBanner,
  CoverBanner,
  ReadOnlyBanner,
  TimerBanner,
} from './plantDetail/DetailBanners';
import { HistorySections } from './plantDetail/HistorySections';
import { LockedSections } from './plantDetail/LockedSections';
import { PathSection } from './plantDetail/PathSection';
import { QuickActions } from './plantDetail/QuickActions';
import { TodayMoveSection } from './plantDetail/TodayMoveSection';
import type { ScreenProps } from './routes';
import { ForecastBanner } from './shared/ForecastBanner';

export function PlantDetailScreen({ navigation, route }: ScreenProps<'PlantDetail'>): ReactElement {
  const { plantId } = route.params;
  const { deletePlant } = useActions();
  const { today } = useDisplay();
  const state = usePlantState(plantId);
  const { plant, move } = state;
  const isReadOnly = useIsReadOnly(plant);
  const isPro = usePlanner(selectIsPro);
  const weatherByDate = usePlanner(({ garden }) => garden.weatherByDate);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { days, finishDate } = buildWeekPlan(state, today, weatherByDate);
  const isComplete = plant.status === 'complete';

  async function handleDelete(): Promise<boolean> {
    const isDeleted = await deletePlant(plantId);
    if (isDeleted) navigation.popTo('Today');
    return isDeleted;
  }

  const editButton = !isReadOnly && (
    <IconButton
      icon="create-outline"
      label={translate('plantForm.editTitle')}
      onPress={() => navigation.navigate('EditPlant', { plantId })}
    />
  );

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<ScreenHeader title={plant.name} onExit={navigation.goBack} accessory={editButton} />}
    >
      {isReadOnly && <ReadOnlyBanner />}
      <ForecastBanner />
      <TodayMoveSection state={state} isReadOnly={isReadOnly} />
      {getTimer(move) && <TimerBanner />}
      <CoverBanner state={state} />
      <AftercareBanner plant={plant} />
      {!isReadOnly && <QuickActions state={state} />}
      {!isComplete && (
        <PathProgressCard state={state} finishDate={finishDate} isReadOnly={isReadOnly} />
      )}
      {move && !isComplete && (
        <Banner
          tone="primary"
          icon="bulb-outline"
          message={translate(`tip.${selectCareTip(plant, move, weatherByDate[today])}`)}
        />
      )}
      {isPro && !isComplete && (
        <Section title={translate('plan.title')}>
          <WeekPlanCard days={days} moveType={plant.moveType} />
        </Section>
      )}
      {isPro ? <HistorySections plantId={plantId} /> : <LockedSections />}
      {isReadOnly ? (
        <DeletePlantButton name={plant.name} onDelete={handleDelete} />
      ) : (
        <PathSection
          plant={plant}
          onChanged={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
        />
      )}
    </ScrollScreen>
  );
}
