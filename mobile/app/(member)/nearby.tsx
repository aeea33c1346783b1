export { NearbyScreen as default } from '@/modules/map/screens/NearbyScreen';
