import rentalIn from './rentalIn.js';
import rentalOut from './rentalOut.js';

export default {rentalOut, rentalIn};
