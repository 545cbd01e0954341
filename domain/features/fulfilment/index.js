import pack from './pack.js';
import pick from './pick.js';
import shipment from './shipment.js';
import unpack from './unpack.js';
import unpick from './unpick.js';

export default {handlers: [pick, unpick, pack, unpack, shipment]};
