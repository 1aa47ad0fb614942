import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { radius } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useDoubleTapGuard } from '../ui/useDoubleTapGuard';

interface Props {
  plantName: string;
  isDone: boolean;
  onChange(isDone: boolean): void;
}

export function DoneButton({ plantName, isDone, onChange }: Props): ReactElement {
  const styles = useStyles();
  const guardTap = useDoubleTapGuard();
  return (
    <Touchable
      role="checkbox"
      aria-label={translate('move.markDone', { name: plantName })}
      aria-checked={isDone}
      onPress={() => guardTap(() => onChange(!isDone))}
      style={[styles.button, isDone && styles.doneButton]}
    >
      <Icon name="checkmark" color={isDone ? 'onPrimary' : 'primary'} size={24} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.full,
  },
  doneButton: { backgroundColor: colors.primary },
}));
