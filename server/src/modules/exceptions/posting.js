import {exceptionRepository} from './repository.js';

export default {repository: exceptionRepository};
