// Preloaded into each server process of the long run.
import {followClock} from './clock.js';

followClock(process.env.CLOCK_FILE);
