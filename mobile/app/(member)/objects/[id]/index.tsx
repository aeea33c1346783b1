export { ObjectScreen as default } from '@/modules/objects/screens/ObjectScreen';
