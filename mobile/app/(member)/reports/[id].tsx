export { MyReportScreen as default } from '@/modules/reports/screens/MyReportScreen';
