import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { hideToast } from './toasts';
import { useContentStyle } from './useContentStyle';

// Space under the focused field for its counter and its error message.
const FIELD_CLEARANCE = 64;

interface Props {
  header?: ReactNode;
  /** Full-width art at the top of the scrolling content. The header floats over it. */
  hero?: ReactNode;
  /** Fixed at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function ScrollScreen({ header, hero, footer, scrollRef, children }: Props): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  // A toast from the previous screen would cover the footer.
  useEffect(hideToast, []);

  return (
    <View style={styles.screen}>
      <View style={hero !== undefined && styles.floatingHeader}>{header}</View>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        {hero}
        <View style={contentStyle}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[contentStyle, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  floatingHeader: { position: 'absolute', top: 0, left: 0, zIndex: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, backgroundColor: colors.background },
}));
