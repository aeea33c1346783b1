// Every applet that the app holds, one a line.
export { cordon } from './cordon';
export { inspection } from './inspection';
