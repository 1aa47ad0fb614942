/** The width of the garden's view box. A narrower container scales the whole garden down. */
export const GARDEN_WIDTH = 390;

const MIN_PREFERRED_PLANT_SIZE = 135;
const MAX_PLANT_HEIGHT_RATIO = 0.85;

// Fractions of the middle plant's size.
const SIDE_PLANT_SIZE_RATIO = 0.7;
const PLANT_SPACING_RATIO = 0.54;

const MIDDLE_PLANT_BOTTOM_MARGIN = 3;
const SIDE_PLANT_BOTTOM_MARGIN = 10;

/** A plant's bounding square, with its top left corner at `x`, `y`. */
export interface PlantFrame {
  x: number;
  y: number;
  size: number;
}

/** Returns `plantCount` frames from left to right, centred in `GARDEN_WIDTH` by `height`. */
export function calculateGardenLayout(plantCount: number, height: number): PlantFrame[] {
  const rowWidthRatio = (plantCount - 1) * PLANT_SPACING_RATIO + SIDE_PLANT_SIZE_RATIO;
  const preferredSize = Math.max(height / 2, MIN_PREFERRED_PLANT_SIZE);
  const middleSize = Math.min(
    preferredSize,
    height * MAX_PLANT_HEIGHT_RATIO,
    GARDEN_WIDTH / rowWidthRatio
  );
  const spacing = middleSize * PLANT_SPACING_RATIO;
  const firstCenterX = (GARDEN_WIDTH - (plantCount - 1) * spacing) / 2;

  return Array.from({ length: plantCount }, (_, index) => {
    const isMiddle = index === Math.floor(plantCount / 2);
    const size = isMiddle ? middleSize : middleSize * SIDE_PLANT_SIZE_RATIO;
    const bottomMargin = isMiddle ? MIDDLE_PLANT_BOTTOM_MARGIN : SIDE_PLANT_BOTTOM_MARGIN;
    return { x: firstCenterX + index * spacing - size / 2, y: height - bottomMargin - size, size };
  });
}
