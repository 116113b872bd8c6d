import { useCreateConversation } from '@/api/chat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRequireApproval } from './useRequireApproval';

/** Returns the function that opens the conversation with `memberId`, or explains why it cannot. */
export function useOpenConversation(memberId: string): () => void {
  const navigation = useAppNavigation();
  const requireApproval = useRequireApproval();
  const { mutate } = useCreateConversation();
  return () =>
    requireApproval(() =>
      mutate(
        { memberId },
        {
          onSuccess: ({ id }) =>
            navigation.navigate('Conversation', { conversationId: id }, { pop: true }),
        },
      ),
    );
}
