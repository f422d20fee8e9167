/** Builders of SVG path data. Concatenate their results to draw several figures with one node. */

export const VIEW_BOX_SIZE = 44;
export const CENTER = VIEW_BOX_SIZE / 2;

export interface Point {
  x: number;
  y: number;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceEllipse(x, y, radius, radius);
}

export function traceCircles(centers: readonly Point[], radius: number): string {
  return centers.map(({ x, y }) => traceCircle(x, y, radius)).join('');
}

export function traceRect(x: number, y: number, width: number, height: number, radius = 0): string {
  if (radius === 0) {
    return `M${x} ${y}h${width}v${height}h${-width}z`;
  }
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}z`
  );
}

export function traceCenteredRect(width: number, height: number, radius = 0): string {
  return traceRect(CENTER - width / 2, CENTER - height / 2, width, height, radius);
}

export function tracePolygon(vertices: readonly Point[]): string {
  return `M${vertices.map(({ x, y }) => `${x} ${y}`).join('L')}z`;
}

/** Returns `count` coordinates, `pitch` apart and centered on `midpoint`. */
export function distributeOnAxis(count: number, pitch: number, midpoint = CENTER): number[] {
  return Array.from({ length: count }, (_, index) => midpoint + (index - (count - 1) / 2) * pitch);
}

/** Returns `count` points around the view box center, clockwise from `startDegrees` (0 is up). */
export function distributeOnRing(count: number, radius: number, startDegrees = 0): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const radians = (startDegrees / 180 + (2 * index) / count) * Math.PI;
    return { x: CENTER + radius * Math.sin(radians), y: CENTER - radius * Math.cos(radians) };
  });
}
