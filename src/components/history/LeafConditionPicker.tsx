import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEAF_CONDITIONS, type LeafCondition } from '../../domain/types/history';
import type { Plant } from '../../domain/types/plant';
import { BRING_IN_THRESHOLDS_C, COLD_DAMAGE_MARGIN_C } from '../../domain/weatherRules';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatTemperature } from '../../i18n/formatUnits';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Touchable } from '../ui/Touchable';
import { LEAF_CONDITION_ICONS } from './leafConditionIcons';

interface Props {
  plant: Plant;
  selectedCondition: LeafCondition | null;
  onSelect(condition: LeafCondition): void;
}

export function LeafConditionPicker({ plant, selectedCondition, onSelect }: Props): ReactElement {
  const { units } = useDisplay();

  function describeEffect(condition: LeafCondition): string {
    if (condition === 'coldDamaged' && plant.moveType === 'windowChange') {
      return translate('leafLog.coldWindowEffect');
    }
    const recoveryLowC = BRING_IN_THRESHOLDS_C[plant.frostSensitivity] + COLD_DAMAGE_MARGIN_C;
    return translate(`leafLog.${condition}.effect`, {
      temperature: formatTemperature(recoveryLowC, units),
    });
  }

  return (
    <RowGroup>
      {LEAF_CONDITIONS.map((condition) => {
        const isSelected = condition === selectedCondition;
        const title = translate(`leafLog.${condition}.label`);
        const subtitle = translate(`leafLog.${condition}.hint`);
        return (
          <View key={condition}>
            <Touchable
              role="radio"
              aria-label={`${title}, ${subtitle}`}
              aria-checked={isSelected}
              onPress={() => onSelect(condition)}
            >
              <ListRow
                {...LEAF_CONDITION_ICONS[condition]}
                title={title}
                subtitle={subtitle}
                accessory={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isSelected ? 'primary' : 'switchTrack'}
                    size={24}
                  />
                }
              />
            </Touchable>
            {isSelected && (
              <View style={styles.effect}>
                <Banner tone="primary" icon="options-outline" message={describeEffect(condition)} />
              </View>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  effect: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
