import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  getLabel(value: Value): string;
  onChange(value: Value): void;
  /** Sizes the control to its labels instead of its parent. */
  isInline?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  value,
  options,
  getLabel,
  onChange,
  isInline,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            !isInline && styles.stretchedSegment,
            option === value && styles.selectedSegment,
          ]}
        >
          <AppText variant="label" color={option === value ? 'primary' : 'text'}>
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 3,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  stretchedSegment: { flexGrow: 1 },
  selectedSegment: { backgroundColor: colors.surface },
}));
