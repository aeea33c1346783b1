export { ClosedChatsScreen as default } from '@/modules/chat/screens/ClosedChatsScreen';
