import { materialTones, type Tones } from '@/constants/pictogramColors';
import type { Pictogram } from '@/domain/catalog/pictogram';

import { CENTER } from './geometry';

const OUTLINE_WIDTH = 1.25;

/** The props of one SVG path. */
export interface Layer {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export interface DrawingOptions extends Omit<Pictogram, 'shape'> {
  /** The tones of the item's category. */
  tones: Tones;
}

/** Returns the layers of one shape, from back to front. */
export type Drawing = (options: DrawingOptions) => Layer[];

export function fillPath(d: string, color: string): Layer {
  return { d, fill: color };
}

export function strokePath(d: string, color: string, width = OUTLINE_WIDTH): Layer {
  return { d, fill: 'none', stroke: color, strokeWidth: width };
}

/** Fills with the body tone and outlines with the line tone. */
export function paintBody(d: string, tones: Tones): Layer {
  return { ...strokePath(d, tones.line), fill: tones.body };
}

/** Fills with the face tone and outlines with the line tone. */
export function paintFace(d: string, tones: Tones): Layer {
  return { ...strokePath(d, tones.line), fill: tones.face };
}

/** Draws an open path as an outlined rod with round ends. */
export function paintRod(d: string, tones: Tones, width: number): Layer[] {
  return [
    strokePath(d, tones.line, width + OUTLINE_WIDTH),
    strokePath(d, tones.body, width - OUTLINE_WIDTH),
  ];
}

export function rotateLayers(degrees: number, layers: readonly Layer[]): Layer[] {
  const transform = `rotate(${degrees} ${CENTER} ${CENTER})`;
  return layers.map((layer) => ({ ...layer, transform }));
}

/** Returns the tones of the pictogram's first color, or the category's if it has no color. */
export function getBodyTones({ colors, tones }: DrawingOptions): Tones {
  const color = colors?.[0];
  return color ? materialTones[color] : tones;
}
