export { ArScreen as default } from '@/modules/ar/screens/ArScreen';
