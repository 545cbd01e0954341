import WedgeInput from './WedgeInput.jsx';

export default {WedgeInput};
