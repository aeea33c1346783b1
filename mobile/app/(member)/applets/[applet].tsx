export { ToolScreen as default } from '@/modules/applets/screens/ToolScreen';
