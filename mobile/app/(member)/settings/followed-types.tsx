export { FollowedTypesScreen as default } from '@/modules/settings/screens/FollowedTypesScreen';
