import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySurface' },
  surface: { foreground: 'text', background: 'surface' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface Props extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isLarge = background !== undefined && !isSmall;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={isLarge ? 20 : 18} />}
      <AppText variant={isLarge ? 'heading' : 'label'} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  disabled: { opacity: 0.5 },
});
