export { AgreementScreen as default } from '@/modules/agreements/screens/AgreementScreen';
