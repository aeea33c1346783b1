export { TypesScreen as default } from '@/modules/objectTypes/screens/TypesScreen';
