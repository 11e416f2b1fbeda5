export { common } from './common';
export { errors } from './errors';
export { format } from './format';
export { terms } from './terms';
