export { StartChatScreen as default } from '@/modules/chat/screens/StartChatScreen';
