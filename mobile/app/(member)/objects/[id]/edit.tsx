export { EditObjectScreen as default } from '@/modules/objectForm/screens/EditObjectScreen';
