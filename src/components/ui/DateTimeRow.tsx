import { type ReactElement, useContext } from 'react';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatRelativeDate, formatTime } from '../../i18n/formatDates';
import { DateTimePickerContext } from './DateTimePickerContext';
import { DisclosureRow } from './DisclosureRow';
import type { RowContent } from './ListRow';
import type { DateTimePickerProps } from './NativeDateTimePicker';
import type { Disclosure } from './useDisclosureGroup';

type Props = RowContent & Disclosure & Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange'>;

export function DateTimeRow({ mode, value, onChange, ...rowProps }: Props): ReactElement {
  const { DateTimePicker } = useContext(DateTimePickerContext);
  const { today, uses24HourClock } = useDisplay();
  const valueText =
    mode === 'date' ? formatRelativeDate(value, today) : formatTime(value, uses24HourClock);

  return (
    <DisclosureRow {...rowProps} valueText={valueText}>
      <DateTimePicker
        mode={mode}
        value={value}
        label={rowProps.title}
        uses24HourClock={uses24HourClock}
        onChange={onChange}
        onClose={() => rowProps.onOpenChange(false)}
      />
    </DisclosureRow>
  );
}
