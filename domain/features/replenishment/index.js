import {pickFaceRecord} from './pickFaces.js';

export default {records: [pickFaceRecord]};
