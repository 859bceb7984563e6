export { default } from '../components/Screen';
