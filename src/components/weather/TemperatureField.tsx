import type { ReactElement, ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../../domain/temperature';
import { stepTemperatureText, type WeatherFieldError } from '../../domain/weatherForm';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatTemperature } from '../../i18n/formatUnits';
import { translate } from '../../i18n/translate';
import { MIN_TOUCH_SIZE, spacing, wrappingItem } from '../../theme/metrics';
import { textVariants } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';

const INPUT_WIDTH = 100;
const UNIT_WIDTH = 30;

interface Props {
  label: string;
  hint: string;
  text: string;
  error: WeatherFieldError | undefined;
  onChange(text: string): void;
  children?: ReactNode;
}

export function TemperatureField({
  label,
  hint,
  text,
  error,
  onChange,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { units } = useDisplay();
  const { isCompact } = useLayout();
  const range = {
    minimum: formatTemperature(MIN_TEMPERATURE_C, units),
    maximum: formatTemperature(MAX_TEMPERATURE_C, units),
  };

  return (
    <Card style={[styles.card, error && styles.invalidCard]}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="heading">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        </View>
        <View style={[styles.stepper, isCompact && styles.wideStepper]}>
          <IconButton
            icon="remove"
            background="primarySurface"
            label={translate('weatherForm.decrease', { label })}
            onPress={() => onChange(stepTemperatureText(text, -1, units))}
          />
          <View style={styles.inputBox}>
            <TextInput
              aria-label={label}
              value={text}
              onChangeText={onChange}
              // The iOS number pad has no minus key.
              keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
              returnKeyType="done"
              autoCorrect={false}
              selectTextOnFocus
              maxFontSizeMultiplier={1.2}
              style={styles.input}
            />
            <AppText
              aria-hidden
              variant="badge"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
              style={styles.unit}
            >
              {translate(`format.unitSymbol.${units}`)}
            </AppText>
          </View>
          <IconButton
            icon="add"
            background="primarySurface"
            label={translate('weatherForm.increase', { label })}
            onPress={() => onChange(stepTemperatureText(text, 1, units))}
          />
        </View>
      </View>
      {error && <FieldError message={translate(`weatherForm.error.${error}`, range)} />}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.sm, padding: 14, borderWidth: 2, borderColor: colors.surface },
  invalidCard: { borderColor: colors.danger },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  labels: { ...wrappingItem, flexBasis: 90 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wideStepper: { width: '100%', justifyContent: 'space-between' },
  inputBox: { borderRadius: spacing.md, backgroundColor: colors.background },
  unit: { position: 'absolute', top: 7, left: INPUT_WIDTH - UNIT_WIDTH + 2, pointerEvents: 'none' },
  input: {
    width: INPUT_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: UNIT_WIDTH,
    borderRadius: spacing.md,
    color: colors.text,
    fontFamily: textVariants.title.fontFamily,
    fontSize: textVariants.title.fontSize,
    textAlign: 'right',
  },
}));
