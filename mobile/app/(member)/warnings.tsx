export { ReadinessScreen as default } from '@/modules/warnings/screens/ReadinessScreen';
