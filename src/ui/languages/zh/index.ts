export { default as canvas } from './canvas.json';
export { default as common } from './common.json';
export { default as faults } from './faults.json';
export { default as library } from './library.json';
export { default as rows } from './rows.json';
export { default as settings } from './settings.json';
export { default as tree } from './tree.json';
export { default as viewer } from './viewer.json';
