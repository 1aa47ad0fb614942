import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MIN_WIDTH = 600;
const REGULAR_MIN_WIDTH = 350;

export interface Layout {
  columnCount: number;
  /** True on a narrow column or with large text, where side-by-side content must stack. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const textRelativeWidth = width / Math.max(fontScale, 1);
  const columnCount = textRelativeWidth >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
  return { columnCount, isCompact: textRelativeWidth / columnCount < REGULAR_MIN_WIDTH };
}
