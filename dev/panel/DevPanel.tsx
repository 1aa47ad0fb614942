import { type ReactElement, useState } from 'react';
import { Modal, Pressable } from 'react-native';
import { Icon } from '../../src/components/ui/Icon';
import { spacing } from '../../src/theme/metrics';
import { createStylesHook } from '../../src/theme/useTheme';
import { DevControls, type DevControlsProps } from './DevControls';

/** When closed, it is a tab inside the screen's right margin, where it covers no control. */
export function DevPanel(props: Omit<DevControlsProps, 'onClose'>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="construct" color="background" size={11} />
      </Pressable>
    );
  }
  return (
    <Modal aria-label="Dev panel" onRequestClose={() => setIsOpen(false)}>
      <DevControls {...props} onClose={() => setIsOpen(false)} />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    position: 'absolute',
    right: 0,
    bottom: 120,
    width: spacing.lg - 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.textSecondary,
  },
}));
