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
  traceEllipse,
  tracePolygon,
  traceRect,
} from './geometry';

export function drawCorrugatedConduit(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  const ribCenters = distributeOnAxis(6, 5.4);
  return rotateLayers(-45, [
    fillPath(traceCenteredRect(34, 11, 1.5), tones.line),
    paintBody(ribCenters.map((x) => traceRect(x - 1.9, 15, 3.8, 14, 1.9)).join(''), tones),
    strokePath(ribCenters.map((x) => `M${x} 17.4v3.2`).join(''), tones.face),
  ]);
}

export function drawRigidConduit(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  return rotateLayers(-45, [
    paintBody('M8 16H36a3.4 6 0 0 1 0 12H8z', tones),
    strokePath('M14 19.2h21', tones.face, 1.6),
    paintFace(traceEllipse(8, CENTER, 3.6, 6), tones),
    fillPath(traceEllipse(8, CENTER, 1.9, 4.1), tones.line),
  ]);
}

export function drawRaceway(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  return [
    fillPath('M7 23L21 10h16L23 23v11H7z', tones.line),
    paintBody('M23 23L37 10v11L23 34z', tones),
    paintFace('M7 23L21 10h4.5l-14 13zM18.5 23l14-13H37L23 23z', tones),
    paintFace('M7 23h4.5v2.4H9.4v6.2h11.2v-6.2h-2.1V23H23v11H7z', tones),
  ];
}

export function drawCoupling(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  return [
    paintFace(traceRect(5.5, 19, 33, 10, 1), tones),
    paintFace(traceRect(14, 11.5, 4.5, 6, 1.2) + traceRect(25.5, 11.5, 4.5, 6, 1.2), tones),
    paintBody(traceRect(11, 16.5, 22, 15, 2.5), tones),
    strokePath('M22 16.5v15', tones.line),
    strokePath('M14 20h5M25 20h5', tones.face, 1.5),
  ];
}

export function drawBoxConnector(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  return [
    paintFace(traceRect(24, 17.5, 13.5, 11, 1.5) + traceRect(12, 10.5, 4.5, 6, 1.2), tones),
    strokePath('M31.6 17.5l.8 11M34.4 17.5l.8 11', tones.line, 1),
    paintBody(traceRect(6.5, 15.5, 17, 15, 2.5) + traceRect(23.5, 12, 5.5, 22, 1.5), tones),
    strokePath('M23.5 18.5H29M23.5 27.5H29', tones.line),
    strokePath('M10 19h10', tones.face, 1.5),
  ];
}

export function drawSaddle(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  return [
    paintFace(traceCircle(CENTER, 24, 6.2), tones),
    fillPath(traceCircle(CENTER, 24, 3.8), tones.line),
    strokePath('M8.5 26v8M35.5 26v8M6.5 26h4M33.5 26h4', tones.line, 1.8),
    ...paintRod('M6.5 29.5h7V22a8.5 8.5 0 0 1 17 0v7.5h7', tones, 3.4),
  ];
}

export function drawBend(options: DrawingOptions): Layer[] {
  const tones = getBodyTones(options);
  return [
    paintBody('M9 34v-5A20 20 0 0 1 29 9h5v10h-5a10 10 0 0 0-10 10v5z', tones),
    strokePath('M12.2 27.5A17 17 0 0 1 27.5 12.2', tones.face, 1.6),
    paintFace(traceRect(7.5, 31, 13, 5.5, 1.5) + traceRect(31, 7.5, 5.5, 13, 1.5), tones),
  ];
}

export function drawLockNut({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody(tracePolygon(distributeOnRing(6, 15.5, 30)), tones),
    paintFace(traceCircle(CENTER, CENTER, 9.5), tones),
    fillPath(traceCircle(CENTER, CENTER, 7), tones.line),
  ];
}

export function drawBushing({ tones }: DrawingOptions): Layer[] {
  return [
    paintBody('M9 17v11a13 6.5 0 0 0 26 0V17z', tones),
    strokePath('M13 25v4.5M19 26.8v4.5M25 26.8v4.5M31 25v4.5', tones.line),
    paintFace(traceEllipse(CENTER, 17, 14, 7.5), tones),
    fillPath(traceEllipse(CENTER, 17, 8.5, 4), tones.line),
  ];
}

export function drawEntranceCap({ tones }: DrawingOptions): Layer[] {
  return [
    strokePath('M25 21q3 10 11 11M29 18.5q2 7.5 8 8', materialTones.copper.body, 2),
    paintFace(traceRect(12, 27, 8, 10.5, 1), tones),
    paintFace('M19 19l13-4 1 4.5-12 6.5z', tones),
    paintBody('M10 30V19C10 7 27 3.5 35 15.5L22 22v8z', tones),
    strokePath('M13.5 19c0-4.5 3-7.5 7.5-8', tones.face, 1.6),
  ];
}
