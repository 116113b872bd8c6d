import { create } from 'zustand';
import type { ChatClient } from '@/services/chat/chatClient';

/** `client` is null while no approved member is signed in, and until their cache is restored. */
export const useChatSession = create<{ client: ChatClient | null }>(() => ({ client: null }));
