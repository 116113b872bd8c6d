import {
  countCharacters,
  MAX_MESSAGE_LENGTH,
  messageTextSchema,
  normalizeBodyText,
} from '@carnation/contract';
import ImageIcon from 'lucide-react-native/icons/image';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { PhotoPreview } from '@/components/PhotoPreview';
import { PillInput } from '@/components/PillInput';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { ChatClient } from '@/services/chat/chatClient';
import type { LocalPhoto } from '@/services/photoPicker';
import { createStyles } from '@/theme';

interface MessageComposerProps {
  client: ChatClient;
  conversationId: string;
}

/** Holds the text in its own state, so that typing renders nothing else. */
export const MessageComposer = memo(
  ({ client, conversationId }: MessageComposerProps): ReactElement => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { formatNumber } = useFormat();
    const [text, setText] = useState(() => client.getDraft(conversationId));
    const [localPhoto, setLocalPhoto] = useState<LocalPhoto>();
    const [errorText, setErrorText] = useState('');
    const picker = usePhotoPicker(setLocalPhoto);
    // The text is kept as a draft, but a photo is not.
    useDiscardGuard(localPhoto !== undefined);

    function changeText(nextText: string): void {
      setText(nextText);
      setErrorText('');
      client.setDraft(conversationId, nextText);
    }

    function submitMessage(): void {
      const { data: validText } = messageTextSchema.safeParse(text);
      if (validText === undefined) {
        setErrorText(
          countCharacters(text) > MAX_MESSAGE_LENGTH
            ? t('chat.composer.tooLong', { limit: formatNumber(MAX_MESSAGE_LENGTH) })
            : t('validation.invalidCharacters'),
        );
        return;
      }
      client.sendMessage({ conversationId, text: validText, localPhoto }).catch(() => {
        changeText(text + client.getDraft(conversationId));
        setLocalPhoto(localPhoto);
        setErrorText(t('chat.composer.notSaved'));
      });
      changeText('');
      setLocalPhoto(undefined);
    }

    return (
      <View style={styles.composer}>
        {errorText !== '' && <Banner variant="danger" message={errorText} />}
        {localPhoto && (
          <View style={styles.attachment}>
            <PhotoPreview
              uri={localPhoto.uri}
              label={t('chat.composer.attachedPhoto')}
              style={styles.attachedPhoto}
            />
            <IconButton
              icon={X}
              label={t('chat.composer.removePhoto')}
              onPress={() => setLocalPhoto(undefined)}
            />
          </View>
        )}
        <View style={styles.controls}>
          <IconButton
            icon={ImageIcon}
            tone="secondary"
            label={t('chat.composer.addPhoto')}
            onPress={picker.openMenu}
          />
          <PillInput
            label={t('chat.composer.placeholder')}
            value={text}
            onChangeText={changeText}
          />
          <IconButton
            icon={Send}
            variant="filled"
            label={t('chat.composer.send')}
            isDirectional
            isDisabled={!localPhoto && normalizeBodyText(text) === ''}
            onPress={submitMessage}
            style={styles.sendButton}
          />
        </View>
        <ActionMenu {...picker.menuProps} />
      </View>
    );
  },
);

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  attachment: { flexDirection: 'row', paddingHorizontal: 10 },
  attachedPhoto: { width: 88, height: 88, borderRadius: radii.tile },
  controls: { flexDirection: 'row', alignItems: 'flex-end' },
  sendButton: { marginHorizontal: 10 },
}));
