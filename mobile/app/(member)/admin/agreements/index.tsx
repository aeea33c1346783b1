export { AgreementsScreen as default } from '@/modules/agreements/screens/AgreementsScreen';
