export { NewAgreementScreen as default } from '@/modules/agreements/screens/NewAgreementScreen';
