export { SearchScreen as default } from '@/modules/map/screens/SearchScreen';
