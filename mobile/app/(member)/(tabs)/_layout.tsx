export { TabsLayout as default } from '@/modules/shell/screens/TabsLayout';
