import { materialTones } from '@/constants/pictogramColors';

import {
  fillPath,
  paintBody,
  paintFace,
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

/** One gang holds up to three modules. */
const MAX_MODULE_COUNT = 3;
const MAX_GANG_COUNT = 4;
const MAX_POLE_COUNT = 4;
const WALL_PLATE = traceCenteredRect(22, 32, 3.5);

export function drawSwitch({ count = 1, tones }: DrawingOptions): Layer[] {
  const rockerCount = Math.min(count, MAX_MODULE_COUNT);
  const height = Math.min(12, 20 / rockerCount);
  const rockerCenters = distributeOnAxis(rockerCount, height + 2);
  const traceRockers = (width: number): string =>
    rockerCenters.map((y) => traceRect(14.5, y - height / 2, width, height, 1.5)).join('');
  const onMarks = rockerCenters.map((y) => ({ x: 25.8, y }));
  return [
    paintFace(WALL_PLATE, tones),
    paintFace(traceRockers(15), tones),
    paintBody(traceRockers(7.5), tones),
    fillPath(traceCircles(onMarks, 1.4), tones.line),
  ];
}

/** JIS C 8303 flat-pin sockets, whose neutral (left) slot is the longer one. */
export function drawOutlet({ count = 2, tones }: DrawingOptions): Layer[] {
  const socketCount = Math.min(count, MAX_MODULE_COUNT);
  const pitch = Math.min(13, 25 / socketCount);
  const slotLength = pitch * 0.42;
  const slots = distributeOnAxis(socketCount, pitch - 0.6).map(
    (y) =>
      `M19.2 ${y - slotLength / 2}v${slotLength}M24.8 ${y - slotLength / 3}v${(slotLength * 2) / 3}`,
  );
  return [
    paintFace(WALL_PLATE, tones),
    fillPath(traceCenteredRect(15, pitch * socketCount, 2.5), tones.body),
    strokePath(slots.join(''), tones.line, 1.8),
  ];
}

export function drawPlate({ count = 1, tones }: DrawingOptions): Layer[] {
  const gangCount = Math.min(count, MAX_GANG_COUNT);
  const pitch = Math.min(13, 28 / gangCount);
  const height = gangCount > 2 ? 25 : 31;
  const windowWidth = pitch * 0.7;
  const windowHeight = height - 12;
  const windows = distributeOnAxis(gangCount, pitch).map((x) =>
    traceRect(x - windowWidth / 2, CENTER - windowHeight / 2, windowWidth, windowHeight, 1.5),
  );
  return [
    paintFace(traceCenteredRect(pitch * gangCount + 7, height, 3.5), tones),
    fillPath(windows.join(''), tones.line),
  ];
}

export function drawFrame({ tones }: DrawingOptions): Layer[] {
  const screwSlots = traceRect(19, 8.2, 6, 2.2, 1.1) + traceRect(19, 33.6, 6, 2.2, 1.1);
  return [
    paintBody('M16 6h12l3 4v24l-3 4H16l-3-4V10z', tones),
    fillPath(traceCenteredRect(11, 19, 1) + screwSlots, tones.line),
    strokePath('M16 18.8h2M26 18.8h2M16 25.2h2M26 25.2h2', tones.body, 1.6),
  ];
}

export function drawSensor({ tones }: DrawingOptions): Layer[] {
  return [
    paintFace(WALL_PLATE, tones),
    paintBody(traceCircle(CENTER, 16.5, 5.8), tones),
    fillPath(traceCircle(CENTER, 16.5, 2.2), tones.line),
    strokePath('M18 26.2q4 2.8 8 0M15.5 30q6.5 4.6 13 0', tones.line, 1.6),
  ];
}

export function drawDataJack({ tones }: DrawingOptions): Layer[] {
  return [
    paintFace(traceCenteredRect(27, 27, 4), tones),
    fillPath(traceCenteredRect(21, 21, 2), tones.body),
    fillPath('M14.5 15h15v10h-3v2.2h-2v2.3h-5v-2.3h-2V25h-3z', tones.line),
    strokePath('M17.5 17v3M20.5 17v3M23.5 17v3M26.5 17v3', materialTones.yellow.body),
  ];
}

export function drawTvTerminal({ tones }: DrawingOptions): Layer[] {
  return [
    paintFace(traceCenteredRect(27, 27, 4), tones),
    paintBody(tracePolygon(distributeOnRing(6, 9.8, 30)), tones),
    paintFace(traceCircle(CENTER, CENTER, 5), tones),
    fillPath(traceCircle(CENTER, CENTER, 1.7), tones.line),
  ];
}

/** The hook-type rose (引掛シーリング), with its two curved slots. */
export function drawCeilingRose({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody(traceCircle(CENTER, CENTER, 15), tones),
    paintFace(traceCircle(CENTER, CENTER, 11.8), tones),
    strokePath('M16.6 17.5a7 7 0 0 0 0 9M27.4 26.5a7 7 0 0 0 0-9', tones.line, 2),
    strokePath('M16.9 17.7l-.9 1.6M27.1 26.3l.9-1.6', tones.line, 3.4),
  ];
}

export function drawBreaker({ count = 2, tones }: DrawingOptions): Layer[] {
  const poleCount = Math.min(count, MAX_POLE_COUNT);
  const width = poleCount * 7 + 5;
  const terminals = distributeOnAxis(poleCount, 7.4).flatMap((x) => [
    { x, y: 9.8 },
    { x, y: 34.2 },
  ]);
  return [
    paintBody(traceCenteredRect(width, 32, 2.5), tones),
    paintFace(traceCenteredRect(width, 17), tones),
    fillPath(traceCircles(terminals, 1.8) + traceCenteredRect(6, 11.5, 1.2), tones.line),
    paintBody(traceRect(17.8, 17.2, 8.4, 4.4, 1.2), materialTones.orange),
  ];
}

export function drawConsumerUnit({ tones }: DrawingOptions): Layer[] {
  const branchBreakers = distributeOnAxis(4, 4, 27.5).map((x) => `M${x} 16.5v3.5M${x} 24v3.5`);
  return [
    paintFace(traceCenteredRect(34, 23, 3.5), tones),
    paintBody(traceRect(9, 15.5, 8, 13, 1.2), tones),
    strokePath(`${branchBreakers.join('')}M13 19.5v3`, tones.line, 2.4),
  ];
}
