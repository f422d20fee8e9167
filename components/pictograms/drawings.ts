import type { PictogramShape } from '@/domain/catalog/pictogram';

import * as cable from './cableDrawings';
import type { Drawing } from './drawing';

export const DRAWINGS: Partial<Record<PictogramShape, Drawing>> = {
  flatCable: cable.drawFlatCable,
  roundCable: cable.drawRoundCable,
  twistedCable: cable.drawTwistedCable,
  wire: cable.drawWire,
  pairCable: cable.drawPairCable,
  coaxialCable: cable.drawCoaxialCable,
};
