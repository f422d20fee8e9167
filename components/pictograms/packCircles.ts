import { distributeOnRing, type Point } from './geometry';

/** Circle counts that fill 1, 2, 3 and 4 concentric rings. */
const RING_CAPACITIES = [5, 16, 33, 56];
/** A ring of touching circles holds about 2π more of them than the ring inside it. */
const RING_SIZE_INCREMENT = 6;

export interface CirclePacking {
  centers: Point[];
  radius: number;
}

/** Splits `count` into the circle counts of concentric rings, innermost first. */
function splitIntoRings(count: number): number[] {
  const ringCount = RING_CAPACITIES.filter((capacity) => capacity < count).length + 1;
  const ringSizes: number[] = [];
  let remainder = count;
  for (let remainingRings = ringCount; remainingRings > 0; remainingRings -= 1) {
    const innermostSize =
      remainder / remainingRings - (RING_SIZE_INCREMENT * (remainingRings - 1)) / 2;
    const ringSize = Math.max(1, Math.round(innermostSize));
    ringSizes.push(ringSize);
    remainder -= ringSize;
  }
  return ringSizes;
}

/** Lays `count` equal circles in concentric rings within `boundingRadius`, as in a cable. */
export function packCircles(count: number, boundingRadius: number): CirclePacking {
  const unitRings: { size: number; radius: number }[] = [];
  let minRadius = 0;
  for (const size of splitIntoRings(count)) {
    const touchingRadius = size === 1 ? 0 : 1 / Math.sin(Math.PI / size);
    const radius = Math.max(touchingRadius, minRadius);
    unitRings.push({ size, radius });
    minRadius = radius + 2;
  }
  const scale = boundingRadius / (minRadius - 1);
  const centers = unitRings.flatMap(({ size, radius }) =>
    distributeOnRing(size, radius * scale, size % 2 === 0 ? -180 / size : 0),
  );
  return { centers, radius: scale };
}
