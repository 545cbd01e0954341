import issue from './issue.js';
import output from './output.js';

export default {issue, output};
