import type { Layer } from '@/components/pictograms/drawing';
import { DRAWINGS_BY_SHAPE } from '@/components/pictograms/drawingsByShape';
import { materialTones, tileColors } from '@/constants/pictogramColors';
import { PICTOGRAM_SHAPES, type Pictogram } from '@/domain/catalog/pictogram';

const COUNTS = Array.from({ length: 30 }, (_, index) => index + 1);
const MULTICORE_SHAPES = ['flatCable', 'roundCable', 'twistedCable'] as const;

function drawPictogram({ shape, colors, count }: Pictogram): Layer[] {
  return DRAWINGS_BY_SHAPE[shape]({ colors, count, tones: tileColors.light.cable.tones });
}

function countSubpaths(layers: Layer[], fill: string): number {
  const paths = layers.filter((layer) => layer.fill === fill).map((layer) => layer.d);
  return paths.join('').split('M').length - 1;
}

test.each(PICTOGRAM_SHAPES)('%s has finite path data for every count from 1 to 30', (shape) => {
  const layers = COUNTS.flatMap((count) => drawPictogram({ shape, count }));

  expect(layers.filter(({ d }) => !/^M[-\d. eachlmqvz]+$/i.test(d))).toEqual([]);
});

test.each(MULTICORE_SHAPES)('%s draws one conductor per core', (shape) => {
  const conductorCounts = COUNTS.map((count) =>
    countSubpaths(drawPictogram({ shape, count }), materialTones.copper.body),
  );

  expect(conductorCounts).toEqual(COUNTS);
});

test('a cable draws one core in each of its colors and none in another', () => {
  const layers = drawPictogram({ shape: 'flatCable', colors: ['black', 'red', 'green'] });
  const { black, red, green, white } = materialTones;

  const coreCounts = [black, red, green, white].map(({ body }) => countSubpaths(layers, body));

  expect(coreCounts).toEqual([1, 1, 1, 0]);
});
