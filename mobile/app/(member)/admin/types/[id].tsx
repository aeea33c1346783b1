export { EditTypeScreen as default } from '@/modules/objectTypes/screens/EditTypeScreen';
