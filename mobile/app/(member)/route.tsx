export { RouteScreen as default } from '@/modules/route/screens/RouteScreen';
