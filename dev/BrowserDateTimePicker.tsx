import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../src/components/ui/NativeDateTimePicker';
import { radius, spacing } from '../src/theme/metrics';
import { textVariants } from '../src/theme/typography';
import { useTheme } from '../src/theme/useTheme';

/** Replaces the native picker, which renders nothing in a browser. */
export function BrowserDateTimePicker({
  mode,
  value,
  label,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      // The limits make a partly typed year invalid.
      min={mode === 'date' ? '2000-01-01' : undefined}
      max={mode === 'date' ? '2099-12-31' : undefined}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        margin: `0 ${spacing.lg}px ${spacing.md}px`,
        padding: spacing.md,
        border: 'none',
        borderRadius: radius.field,
        background: colors.background,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: textVariants.heading.fontFamily,
        fontSize: textVariants.heading.fontSize,
      }}
    />
  );
}
