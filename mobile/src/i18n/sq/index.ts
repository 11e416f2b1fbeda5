export { common } from './common';
export { cv } from './cv';
export { errors } from './errors';
export { format } from './format';
export { job } from './job';
export { tabs } from './tabs';
export { terms } from './terms';
export { validation } from './validation';
