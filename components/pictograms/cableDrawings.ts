import { materialTones } from '@/constants/pictogramColors';
import type { PictogramColor } from '@/domain/catalog/pictogram';

import {
  fillPath,
  getBodyTones,
  paintBody,
  paintFace,
  paintRod,
  rotateLayers,
  strokePath,
  type DrawingOptions,
  type Layer,
} from './drawing';
import {
  CENTER,
  distributeOnAxis,
  traceCenteredRect,
  traceCircle,
  traceCircles,
  traceRect,
} from './geometry';
import { packCircles, type CirclePacking } from './packCircles';

const STANDARD_CORE_COLORS: readonly PictogramColor[] = ['black', 'white', 'red', 'green'];
const STANDARD_PAIR_COLORS: readonly PictogramColor[] = ['blue', 'yellow', 'green', 'red'];
const MAX_FLAT_CORE_COUNT = 5;
const CONDUCTOR_RADIUS_RATIO = 0.42;
const { black, copper, white } = materialTones;

function getCoreCount({ colors, count }: DrawingOptions, defaultCount: number): number {
  return count ?? colors?.length ?? defaultCount;
}

/** Returns one layer per color; the colors repeat when there are more paths than colors. */
function fillByColor(paths: readonly string[], colors: readonly PictogramColor[]): Layer[] {
  return colors.slice(0, paths.length).map((color, colorIndex) => {
    const matchingPaths = paths.filter((_, index) => index % colors.length === colorIndex);
    return fillPath(matchingPaths.join(''), materialTones[color].body);
  });
}

function drawCores({ centers, radius }: CirclePacking, colors = STANDARD_CORE_COLORS): Layer[] {
  const insulationPaths = centers.map(({ x, y }) => traceCircle(x, y, radius));
  return [
    ...fillByColor(insulationPaths, colors),
    fillPath(traceCircles(centers, radius * CONDUCTOR_RADIUS_RATIO), copper.body),
  ];
}

export function drawRoundCable(options: DrawingOptions): Layer[] {
  const { centers, radius } = packCircles(getCoreCount(options, 3), 12.4);
  return [
    paintBody(traceCircle(CENTER, CENTER, 15), options.tones),
    ...drawCores({ centers, radius: radius * 0.93 }, options.colors),
  ];
}

export function drawFlatCable(options: DrawingOptions): Layer[] {
  const coreCount = getCoreCount(options, 2);
  if (coreCount > MAX_FLAT_CORE_COUNT) {
    return drawRoundCable(options);
  }
  const pitch = Math.min(11.5, 32 / coreCount);
  const height = pitch + 4;
  const centers = distributeOnAxis(coreCount, pitch).map((x) => ({ x, y: CENTER }));
  return [
    paintBody(traceCenteredRect(pitch * coreCount + 4, height, height / 2), options.tones),
    ...drawCores({ centers, radius: pitch * 0.46 }, options.colors),
  ];
}

/** Each core has its own black sheath and there is no common one, as in CVT. */
export function drawTwistedCable(options: DrawingOptions): Layer[] {
  const packing = packCircles(getCoreCount(options, 3), 16.5);
  const yCoordinates = packing.centers.map(({ y }) => y);
  const centeringOffset = CENTER - (Math.min(...yCoordinates) + Math.max(...yCoordinates)) / 2;
  const centers = packing.centers.map(({ x, y }) => ({ x, y: y + centeringOffset }));
  return [
    paintBody(traceCircles(centers, packing.radius * 0.96), black),
    ...drawCores({ centers, radius: packing.radius * 0.68 }, options.colors),
  ];
}

export function drawWire(options: DrawingOptions): Layer[] {
  return [
    ...paintRod('M28 11h8.5M7.5 33H16', copper, 2.6),
    ...paintRod(
      'M28 11H17a5.5 5.5 0 0 0 0 11h10a5.5 5.5 0 0 1 0 11H16',
      getBodyTones(options),
      5.6,
    ),
  ];
}

/** Each pair is one colored core beside one white core. */
export function drawPairCable({ colors, count = 4, tones }: DrawingOptions): Layer[] {
  const { centers, radius } = packCircles(count, 12);
  const offset = radius * 0.36;
  const coreRadius = radius * 0.52;
  const coloredPaths = centers.map(({ x, y }) => traceCircle(x - offset, y - offset, coreRadius));
  const whiteCenters = centers.map(({ x, y }) => ({ x: x + offset, y: y + offset }));
  return [
    paintBody(traceCircle(CENTER, CENTER, 15), tones),
    fillPath(traceCircle(CENTER, CENTER, 12.8), black.face),
    fillPath(traceCircles(whiteCenters, coreRadius), white.body),
    ...fillByColor(coloredPaths, colors ?? STANDARD_PAIR_COLORS),
  ];
}

/** Stripped in steps: sheath, braid, dielectric, center conductor. */
export function drawCoaxialCable({ colors, tones }: DrawingOptions): Layer[] {
  const sheath = materialTones[colors?.[0] ?? 'black'];
  return rotateLayers(-45, [
    paintBody(traceRect(31, 20.6, 10, 2.8, 1.2), copper),
    paintFace(traceRect(25, 18, 8, 8, 1.5), tones),
    paintBody(traceRect(17, 16.75, 10, 10.5, 1), tones),
    strokePath('M19 17l8 8M19 22l5 5M19 27l8-8M19 22l5-5', tones.line, 0.8),
    paintBody(traceRect(6, 15.5, 13, 13, 2.5), sheath),
  ]);
}
