export { NewObjectScreen as default } from '@/modules/objectForm/screens/NewObjectScreen';
