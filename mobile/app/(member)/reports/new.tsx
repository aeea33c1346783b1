export { NewReportScreen as default } from '@/modules/reports/screens/NewReportScreen';
