// These share most of their parts. Loaded one by one, what they share would be fetched before the first post.
export { ChatInfoScreen } from './ChatInfoScreen';
export { ChatScreen } from './ChatScreen';
export { ChatsScreen } from './ChatsScreen';
export { NewChatScreen } from './NewChatScreen';
export { ShareToChatSheet } from './ShareToChatSheet';
