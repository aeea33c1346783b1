export { NewTypeScreen as default } from '@/modules/objectTypes/screens/NewTypeScreen';
