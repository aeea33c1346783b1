export { ChatListScreen as default } from '@/modules/chat/screens/ChatListScreen';
