export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 16, card: 24, full: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;

/**
 * The item that fills a wrapping row. It must not shrink: Yoga gives a row's only item that both
 * grows and shrinks a basis of 0, and its siblings then never wrap.
 */
export const wrappingItem = { flexGrow: 1, flexShrink: 0, maxWidth: '100%' } as const;
