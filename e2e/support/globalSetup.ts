export { exportWebBundle as default } from './webBundle';
