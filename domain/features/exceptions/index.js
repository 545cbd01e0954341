import {exceptionRecord} from './exceptions.js';

export default {records: [exceptionRecord]};
