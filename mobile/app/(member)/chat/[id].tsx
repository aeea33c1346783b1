export { ChatRoomScreen as default } from '@/modules/chat/screens/ChatRoomScreen';
