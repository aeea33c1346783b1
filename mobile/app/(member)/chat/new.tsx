export { NewChatScreen as default } from '@/modules/chat/screens/NewChatScreen';
