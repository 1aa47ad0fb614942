export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 16, card: 24, full: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
