import { materialTones } from '@/constants/pictogramColors';

import {
  paintBody,
  paintFace,
  paintRod,
  rotateLayers,
  strokePath,
  type DrawingOptions,
  type Layer,
} from './drawing';
import { CENTER, traceCenteredRect, traceCircle, traceEllipse, traceRect } from './geometry';

const RAY_COLOR = materialTones.orange.body;

export function drawLightingTrack({ tones }: DrawingOptions): Layer[] {
  return [
    strokePath('M19 15v7', tones.line, 2.2),
    paintFace(traceRect(6, 9, 32, 6.5, 1.5), tones),
    strokePath('M9.5 12.25h25', tones.line, 1.5),
    ...rotateLayers(-35, [
      paintBody(traceCircle(18, 31, 3.8), tones),
      paintFace('M14.5 19.5h7l3.5 11.5H11z', tones),
    ]),
  ];
}

/** The surface-mounted batten with a V-shaped body (逆富士). */
export function drawBatten({ tones }: DrawingOptions): Layer[] {
  return [
    paintFace('M5 13h34l-4 7.5H9z', tones),
    paintBody(traceRect(8, 19.5, 28, 5, 2.5), tones),
    strokePath('M13 28.5l-1.5 3.5M19 28.5l-.5 4M25 28.5l.5 4M31 28.5l1.5 3.5', RAY_COLOR, 1.8),
  ];
}

export function drawRecessedLight({ tones }: DrawingOptions): Layer[] {
  return [
    paintFace('M5 12.5h34L35 25H9z', tones),
    paintBody('M9.5 15.8h25l-1.9 6H11.4z', tones),
    strokePath('M13 29l-1.5 3.5M19 29l-.5 4M25 29l.5 4M31 29l1.5 3.5', RAY_COLOR, 1.8),
  ];
}

export function drawDownlight({ tones }: DrawingOptions): Layer[] {
  return [
    strokePath('M14 18l-5-6.5M30 18l5-6.5', tones.line, 1.6),
    paintFace('M13 22l1.5-11q7.5-4 15 0L31 22z', tones),
    paintFace(traceEllipse(CENTER, 23, 15, 6), tones),
    paintBody(traceEllipse(CENTER, 23, 9.5, 3.2), tones),
    strokePath('M15 32.5l-1.5 3M22 33v3.5M29 32.5l1.5 3', RAY_COLOR, 1.8),
  ];
}

export function drawBulb({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody('M17.5 30h9v5l-2.5 3h-4l-2.5-3z', materialTones.gray),
    strokePath('M17.5 34h9', materialTones.gray.line, 1),
    paintFace('M12.3 21h19.4L27 30.5H17z', tones),
    paintBody('M12.3 21a10.6 10.6 0 1 1 19.4 0z', tones),
    strokePath('M15 15.5a7 7 0 0 1 5-5.5', tones.face, 1.8),
  ];
}

export function drawTube({ tones }: DrawingOptions): Layer[] {
  return rotateLayers(-45, [
    strokePath('M3 20.2h38M3 23.8h38', tones.line, 1.4),
    paintFace(traceCenteredRect(32, 9, 1.5), tones),
    paintBody(traceCenteredRect(24, 9), tones),
    strokePath('M13 20.3h18', tones.face, 1.5),
  ]);
}

export function drawRingTube({ tones }: DrawingOptions): Layer[] {
  return [
    ...paintRod(traceCircle(CENTER, CENTER, 12), tones, 6),
    strokePath('M10.4 19A12 12 0 0 1 19 10.4', tones.face, 1.5),
    paintFace(traceRect(18, 29.7, 8, 8, 1.5), tones),
  ];
}
