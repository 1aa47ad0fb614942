import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import type { PlantState } from '../../domain/types/garden';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = 6;
const GAP_PCT = 1.4;

interface Props {
  state: PlantState;
}

/** One segment per path day. The text beside the bar states the same progress. */
export function PathProgressBar({ state: { plant, move } }: Props): ReactElement {
  const { colors } = useTheme();
  const isComplete = plant.status === 'complete';
  const isCurrentDayDone = isComplete || move?.outcome === 'done';
  const stridePct = (100 + GAP_PCT) / plant.pathLength;

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        {Array.from({ length: plant.pathLength }, (_, index) => (
          <Rect
            key={index}
            x={`${index * stridePct}%`}
            width={`${stridePct - GAP_PCT}%`}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={isComplete || index < plant.currentDay ? colors.primary : colors.border}
            opacity={index + 1 === plant.currentDay && !isCurrentDayDone ? 0.45 : 1}
          />
        ))}
      </Svg>
    </View>
  );
}
