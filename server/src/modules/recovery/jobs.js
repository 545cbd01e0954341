import {settleLostWork} from './resending.js';

export default {
  name: 'settleLostWork',
  intervalMs: 15_000,
  run: app => settleLostWork(app),
};
