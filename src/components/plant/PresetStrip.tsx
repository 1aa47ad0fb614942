import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { PlantPreset } from '../../domain/types/plant';
import { radius, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { PlantIllustration } from '../illustrations/PlantIllustration';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface Props {
  presets: PlantPreset[];
  selectedPreset: PlantPreset | null;
  onSelect(preset: PlantPreset): void;
}

export function PresetStrip({ presets, selectedPreset, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      data={presets}
      keyExtractor={(preset) => preset.name}
      initialNumToRender={5}
      renderItem={({ item: preset }) => {
        const isSelected = preset.name === selectedPreset?.name;
        return (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(preset)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <PlantIllustration illustration={preset.illustration} size={48} />
            <AppText variant="caption">{preset.name}</AppText>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    alignItems: 'center',
    gap: 2,
    minWidth: 76,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
