import { type ComponentType, createContext } from 'react';
import { type DateTimePickerProps, NativeDateTimePicker } from './NativeDateTimePicker';

interface DateTimeControls {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** An entry point can provide another picker where the native one does not render. */
export const DateTimePickerContext = createContext<DateTimeControls>({
  DateTimePicker: NativeDateTimePicker,
});
