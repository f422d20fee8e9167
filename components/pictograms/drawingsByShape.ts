import type { PictogramShape } from '@/domain/catalog/pictogram';

import * as box from './boxDrawings';
import * as cable from './cableDrawings';
import * as conduit from './conduitDrawings';
import * as device from './deviceDrawings';
import type { Drawing } from './drawing';
import * as lighting from './lightingDrawings';
import * as other from './otherDrawings';

export const DRAWINGS_BY_SHAPE: Record<PictogramShape, Drawing> = {
  roundCable: cable.drawRoundCable,
  flatCable: cable.drawFlatCable,
  twistedCable: cable.drawTwistedCable,
  wire: cable.drawWire,
  pairCable: cable.drawPairCable,
  coaxialCable: cable.drawCoaxialCable,
  corrugatedConduit: conduit.drawCorrugatedConduit,
  rigidConduit: conduit.drawRigidConduit,
  raceway: conduit.drawRaceway,
  coupling: conduit.drawCoupling,
  boxConnector: conduit.drawBoxConnector,
  saddle: conduit.drawSaddle,
  bend: conduit.drawBend,
  lockNut: conduit.drawLockNut,
  bushing: conduit.drawBushing,
  entranceCap: conduit.drawEntranceCap,
  outletBox: box.drawOutletBox,
  octagonBox: box.drawOctagonBox,
  boxCover: box.drawBoxCover,
  switchBox: box.drawSwitchBox,
  roundBox: box.drawRoundBox,
  pullBox: box.drawPullBox,
  jointBox: box.drawJointBox,
  switch: device.drawSwitch,
  outlet: device.drawOutlet,
  plate: device.drawPlate,
  frame: device.drawFrame,
  sensor: device.drawSensor,
  dataJack: device.drawDataJack,
  tvTerminal: device.drawTvTerminal,
  ceilingRose: device.drawCeilingRose,
  breaker: device.drawBreaker,
  consumerUnit: device.drawConsumerUnit,
  lightingTrack: lighting.drawLightingTrack,
  batten: lighting.drawBatten,
  recessedLight: lighting.drawRecessedLight,
  downlight: lighting.drawDownlight,
  bulb: lighting.drawBulb,
  tube: lighting.drawTube,
  ringTube: lighting.drawRingTube,
  earthRod: other.drawEarthRod,
  photocell: other.drawPhotocell,
  ringSleeve: other.drawRingSleeve,
  ringTerminal: other.drawRingTerminal,
  pushInConnector: other.drawPushInConnector,
  tape: other.drawTape,
  cableTie: other.drawCableTie,
  staple: other.drawStaple,
  threadedRod: other.drawThreadedRod,
  bracket: other.drawBracket,
  tool: other.drawTool,
};
