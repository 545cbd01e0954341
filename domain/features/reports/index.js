import {salesFiguresRecord} from './figures.js';

export default {records: [salesFiguresRecord]};
