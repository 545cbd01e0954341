import {accuracyRecord} from './accuracy.js';
import {countProgrammeRecord} from './countProgrammes.js';
import {countScheduleRecord} from './dueBins.js';
import {itemClassRecord} from './itemClasses.js';

export default {
  records: [
    countScheduleRecord,
    countProgrammeRecord,
    itemClassRecord,
    accuracyRecord,
  ],
};
