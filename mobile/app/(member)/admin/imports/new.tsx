export { NewImportScreen as default } from '@/modules/imports/screens/NewImportScreen';
