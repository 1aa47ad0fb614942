import type { ReactElement } from 'react';
import { radius, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends ButtonAction {
  icon: IconName;
  isDisabled?: boolean;
}

export function ActionTile({ icon, label, onPress, isDisabled = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
      <AppText variant="caption" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  disabled: { opacity: 0.5 },
}));
