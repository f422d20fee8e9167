import { materialTones } from '@/constants/pictogramColors';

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
  distributeOnRing,
  traceCenteredRect,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRect,
} from './geometry';

const MAX_PORTS_PER_ROW = 4;
const MAX_PORT_COUNT = 8;
const { copper, green, orange, red } = materialTones;

export function drawEarthRod({ tones }: DrawingOptions): Layer[] {
  return [
    strokePath('M18 12c7-5 13-2 13 5v4', green.body, 2.2),
    paintBody('M13.5 10h5v22L16 38l-2.5-6z', copper),
    paintBody(traceRect(12, 6.5, 8, 7, 1.5), tones),
    strokePath('M31 21v4M25 25.5h12M27.3 29h7.4M29.7 32.5h2.6', green.body, 2),
  ];
}

export function drawPhotocell({ tones }: DrawingOptions): Layer[] {
  const rayEnds = distributeOnRing(8, 6.6);
  return [
    strokePath('M18 32v5.5M22 32v5.5M26 32v5.5', tones.line, 1.8),
    paintFace('M11.5 29V18a10.5 10.5 0 0 1 21 0v11z', tones),
    paintBody(traceRect(9.5, 28, 25, 5, 1.8), tones),
    fillPath(
      traceCircles(
        rayEnds.map(({ x, y }) => ({ x, y: y - 3.5 })),
        1.1,
      ) + traceCircle(CENTER, 18.5, 3.7),
      orange.body,
    ),
  ];
}

export function drawRingSleeve({ tones }: DrawingOptions): Layer[] {
  return rotateLayers(30, [
    paintBody('M15.5 12v15L13 31.5a9 3.6 0 0 0 18 0L28.5 27V12z', tones),
    strokePath('M19 18.5v9', tones.face, 1.8),
    paintFace(traceEllipse(CENTER, 12, 6.5, 3.4), tones),
    fillPath(traceEllipse(CENTER, 12, 4.2, 1.7), tones.line),
  ]);
}

export function drawRingTerminal({ tones }: DrawingOptions): Layer[] {
  return rotateLayers(45, [
    paintBody('M18 27v-5.5a8.7 8.7 0 1 1 8 0V27z', tones),
    paintFace(traceCircle(CENTER, 13.8, 3.9) + traceRect(16.5, 26, 11, 12, 2), tones),
    strokePath('M22 26v12', tones.line),
  ]);
}

export function drawPushInConnector({ count = 3, tones }: DrawingOptions): Layer[] {
  const portCount = Math.min(count, MAX_PORT_COUNT);
  const rowCount = Math.ceil(portCount / MAX_PORTS_PER_ROW);
  const columnCount = Math.ceil(portCount / rowCount);
  const pitch = 6.6;
  const width = columnCount * pitch + 4;
  const height = rowCount * pitch + 4;
  const left = CENTER - width / 2;
  const portsY = CENTER + 6;
  const ports = distributeOnAxis(rowCount, pitch, portsY).flatMap((y, rowIndex) =>
    distributeOnAxis(Math.min(columnCount, portCount - rowIndex * columnCount), pitch).map((x) => ({
      x,
      y,
    })),
  );
  const top = portsY - height / 2 - 12;
  const contacts = distributeOnAxis(columnCount, pitch).map((x) => `M${x} ${top + 4}v8`);
  return [
    paintFace(traceRect(left + 1, top, width - 2, 15, 2.5), tones),
    strokePath(contacts.join(''), tones.body, 2.6),
    paintBody(traceRect(left, portsY - height / 2, width, height, 2.5), orange),
    fillPath(traceCircles(ports, 2.1), materialTones.black.body),
  ];
}

export function drawTape(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  return [
    paintBody('M20 30h18l-1.5 2.5L38 35H20z', tones),
    paintBody(traceCircle(20, 21.5, 13.5), tones),
    paintFace(traceCircle(20, 21.5, 7.5), options.tones),
    fillPath(traceCircle(20, 21.5, 5), options.tones.body),
  ];
}

export function drawCableTie(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  const teeth = distributeOnAxis(6, 3, 23).map((x) => `M${x} 15.2v1.6M${x - 2} 27.2v1.6`);
  return rotateLayers(-45, [
    paintBody('M11 13.8h21l6 2.2-6 2.2H11zM33 25.8H12L6 28l6 2.2h21z', tones),
    strokePath(teeth.join(''), tones.line, 1),
    paintBody(traceRect(5, 12, 8, 8, 2) + traceRect(31, 24, 8, 8, 2), tones),
    fillPath(traceRect(7.8, 14, 2.4, 4, 0.6) + traceRect(33.8, 26, 2.4, 4, 0.6), tones.line),
  ]);
}

export function drawStaple({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody('M11 14h3.5v18l-1.75 5L11 32zM29.5 14H33v18l-1.75 5-1.75-5z', tones),
    paintFace(
      'M9 22V12a4 4 0 0 1 4-4h18a4 4 0 0 1 4 4v10h-7.5v-5a2 2 0 0 0-2-2h-7a2 2 0 0 0-2 2v5z',
      tones,
    ),
  ];
}

export function drawThreadedRod({ tones }: DrawingOptions): Layer[] {
  const threads = distributeOnAxis(11, 3.1).map((x) => `M${x - 0.7} 18.5l1.4 7`);
  return rotateLayers(-45, [
    paintBody(traceCenteredRect(37, 7, 1.2), tones),
    strokePath(threads.join(''), tones.line, 1),
    paintFace(traceRect(23, 14.5, 7, 15, 1.5), tones),
    strokePath('M23 19h7M23 25h7', tones.line, 1),
  ]);
}

/** The C-shaped clamp (はさみ金具) that holds a device frame to a wall board. */
export function drawBracket({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody('M11 7h21v7.5H19v15h13V37H11a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2z', tones),
    paintFace(traceRect(29, 6, 6, 9.5, 1.5) + traceRect(29, 28.5, 6, 9.5, 1.5), tones),
    fillPath(
      traceCircle(24, 10.75, 1.6) + traceCircle(24, 33.25, 1.6) + traceRect(12.8, 17, 2.4, 10, 1.2),
      tones.line,
    ),
  ];
}

export function drawTool({ tones }: DrawingOptions): Layer[] {
  return rotateLayers(40, [
    ...paintRod('M19.5 22q-5 7-3.5 16M24.5 22q5 7 3.5 16', red, 4),
    paintBody('M19 4.5h6l3 9v5l-2.5 4.5h-7L16 18.5v-5z', tones),
    strokePath('M22 4.5v9', tones.line),
    paintFace(traceCircle(CENTER, 17, 2.4), tones),
  ]);
}
