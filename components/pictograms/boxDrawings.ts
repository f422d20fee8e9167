import { materialTones } from '@/constants/pictogramColors';

import {
  fillPath,
  paintBody,
  paintFace,
  paintRod,
  strokePath,
  type DrawingOptions,
  type Layer,
} from './drawing';
import {
  CENTER,
  distributeOnAxis,
  distributeOnRing,
  traceCenteredRect,
  traceCircle,
  traceCircles,
  tracePolygon,
  traceRect,
} from './geometry';

const MAX_GANG_COUNT = 5;

export function drawOutletBox({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody(traceCenteredRect(28, 28, 4.5), tones),
    paintFace(traceCenteredRect(22, 22, 2), tones),
    paintBody(traceCircles(distributeOnRing(4, 7, 45), 3.1), tones),
  ];
}

export function drawOctagonBox({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody(tracePolygon(distributeOnRing(8, 16, 22.5)), tones),
    paintFace(tracePolygon(distributeOnRing(8, 12.8, 22.5)), tones),
    paintBody(traceCircles(distributeOnRing(4, 6.4), 2.9), tones),
  ];
}

export function drawBoxCover({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody(traceCenteredRect(28, 28, 4.5), tones),
    paintFace(traceCenteredRect(14, 22, 5), tones),
    fillPath(
      traceCenteredRect(9, 14, 2.5) + traceCircles(distributeOnRing(4, 14.6, 45), 1.2),
      tones.line,
    ),
  ];
}

export function drawSwitchBox({ count = 1, tones }: DrawingOptions): Layer[] {
  const gangCount = Math.min(count, MAX_GANG_COUNT);
  const pitch = Math.min(12, 28 / gangCount);
  const height = gangCount > 2 ? 22 : 29;
  const innerHalfHeight = height / 2 - 3;
  const gangCenters = distributeOnAxis(gangCount, pitch);
  const knockouts = gangCenters.map((x) => ({ x, y: CENTER }));
  const screwBosses = gangCenters.flatMap((x) => [
    { x, y: CENTER - innerHalfHeight + 1 },
    { x, y: CENTER + innerHalfHeight - 1 },
  ]);
  return [
    paintBody(traceCenteredRect(pitch * gangCount + 7, height, 3.5), tones),
    paintFace(traceCenteredRect(pitch * gangCount + 1.5, 2 * innerHalfHeight, 1.5), tones),
    paintBody(traceCircles(knockouts, pitch * 0.29), tones),
    fillPath(traceCircles(screwBosses, 1.7), tones.line),
  ];
}

export function drawRoundBox({ count = 2, tones }: DrawingOptions): Layer[] {
  const hubs = [
    traceRect(5, 17.5, 9, 9, 1.5),
    traceRect(30, 17.5, 9, 9, 1.5),
    traceRect(17.5, 30, 9, 9, 1.5),
    traceRect(17.5, 5, 9, 9, 1.5),
  ];
  return [
    paintBody(hubs.slice(0, count).join(''), tones),
    paintBody(traceCircle(CENTER, CENTER, 12), tones),
    paintFace(traceCircle(CENTER, CENTER, 9), tones),
    fillPath(traceCircles(distributeOnRing(2, 5.6, 45), 1.4), tones.line),
  ];
}

export function drawPullBox({ tones }: DrawingOptions): Layer[] {
  const screws = [11.5, 25.5].flatMap((x) => [18.5, 32.5].map((y) => ({ x, y })));
  return [
    paintBody('M8 15l7-7h21v21l-7 7z', tones),
    strokePath('M29 15l7-7', tones.line),
    paintFace(traceRect(8, 15, 21, 21, 0.5), tones),
    fillPath(traceCircles(screws, 1.2), tones.line),
  ];
}

export function drawJointBox({ tones }: DrawingOptions): Layer[] {
  const { black, red } = materialTones;
  return [
    ...paintRod('M16 29v3q0 3-3 3H8M28 29v3q0 3 3 3h5', materialTones.gray, 3.4),
    paintFace('M11 27v-9a10 10 0 0 1 10-10h2a10 10 0 0 1 10 10v9z', tones),
    strokePath('M16 26l2.5-9M21 26l-2.5-9', black.body, 1.6),
    strokePath('M23.5 26l2-9M28 26l-2.5-9', red.body, 1.6),
    strokePath('M18.5 17v-2M25.5 17v-2', tones.line, 3.4),
    paintBody(traceRect(8, 26, 28, 4.5, 1.8), tones),
  ];
}
