export { HistoryScreen as default } from '@/modules/objects/screens/HistoryScreen';
