export const PICTOGRAM_SHAPES = [
  'flatCable',
  'roundCable',
  'twistedCable',
  'wire',
  'pairCable',
  'coaxialCable',
  'corrugatedConduit',
  'rigidConduit',
  'raceway',
  'coupling',
  'boxConnector',
  'saddle',
  'bend',
  'lockNut',
  'bushing',
  'entranceCap',
  'outletBox',
  'octagonBox',
  'boxCover',
  'switchBox',
  'roundBox',
  'pullBox',
  'jointBox',
  'switch',
  'outlet',
  'plate',
  'frame',
  'sensor',
  'dataJack',
  'tvTerminal',
  'ceilingRose',
  'breaker',
  'consumerUnit',
  'lightingTrack',
  'batten',
  'recessedLight',
  'downlight',
  'bulb',
  'tube',
  'ringTube',
  'earthRod',
  'photocell',
  'ringSleeve',
  'ringTerminal',
  'pushInConnector',
  'tape',
  'cableTie',
  'staple',
  'threadedRod',
  'bracket',
  'tool',
] as const;

export const PICTOGRAM_COLORS = [
  'black',
  'white',
  'red',
  'green',
  'yellow',
  'blue',
  'gray',
  'orange',
] as const;

export type PictogramShape = (typeof PICTOGRAM_SHAPES)[number];
export type PictogramColor = (typeof PICTOGRAM_COLORS)[number];

export interface Pictogram {
  shape: PictogramShape;
  /** One color per conductor for a cable; the body color for a wire, conduit or tape. */
  colors?: readonly PictogramColor[];
  /** Number of cores, pairs, sockets, gangs or ways, for the shapes that show one. */
  count?: number;
}
