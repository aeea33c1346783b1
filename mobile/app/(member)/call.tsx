export { CallScreen as default } from '@/modules/calls/screens/CallScreen';
