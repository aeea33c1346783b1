export { FieldNotesScreen as default } from '@/modules/objects/screens/FieldNotesScreen';
