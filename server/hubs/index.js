export { default } from '../broadcasting.js';
