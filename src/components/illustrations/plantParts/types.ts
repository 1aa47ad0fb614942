/** Props of a shape that is drawn at the origin and positioned by an SVG `transform`. */
export interface ShapeProps {
  transform: string;
  color: string;
}
