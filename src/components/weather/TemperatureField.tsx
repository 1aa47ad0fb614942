import type { ReactElement, ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../../domain/temperature';
import { stepTemperatureText, type WeatherFieldError } from '../../domain/weatherForm';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatTemperature } from '../../i18n/formatUnits';
import { translate } from '../../i18n/translate';
import { MIN_TOUCH_SIZE, spacing, wrappingItem } from '../../theme/metrics';
import { textVariants } from '../../theme/typography';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';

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
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            background="primarySurface"
            label={translate('weatherForm.decrease', { label })}
            onPress={() => onChange(stepTemperatureText(text, -1, units))}
          />
          <View>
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
            <AppText aria-hidden variant="value" allowFontScaling={false} style={styles.degreeSign}>
              °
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
  labels: wrappingItem,
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  degreeSign: { position: 'absolute', top: spacing.xs, right: spacing.xs, pointerEvents: 'none' },
  input: {
    width: 80,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    borderRadius: spacing.md,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: textVariants.title.fontFamily,
    fontSize: textVariants.title.fontSize,
    textAlign: 'center',
  },
}));
