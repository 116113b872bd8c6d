import { MAX_FREE_PHOTO_COUNT, MAX_PREMIUM_PHOTO_COUNT } from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useMe } from '@/api/me';
import { ActionMenu } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { FormField } from '@/components/FormField';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { createStyles, useTheme } from '@/theme';
import { DraggableTile } from './DraggableTile';
import { EmptyPhotoTile } from './EmptyPhotoTile';
import { getPhotoState } from './getPhotoState';
import { COLUMN_COUNT, moveItem, TILE_GAP } from './gridLayout';
import { PhotoMenu } from './PhotoMenu';
import { PhotoReviewNotes } from './PhotoReviewNotes';
import { PhotoTileContent } from './PhotoTileContent';
import { usePhotoEditor } from './usePhotoEditor';

const TILE_INDEXES = [...Array(MAX_PREMIUM_PHOTO_COUNT).keys()];

export function PhotoGrid(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPremium } = useMe();
  const editor = usePhotoEditor();
  const { slots, isBusy, faceError } = editor;
  const [gridWidth, setGridWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [drag, setDrag] = useState<{ fromId: string; toIndex: number } | null>(null);
  const picker = usePhotoPicker(photo => editor.savePhoto(selectedIndex, photo));
  const tileSize = (gridWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT;
  const storedIds = slots.map(slot => slot.photo.id);
  const displayedIds = drag
    ? moveItem(storedIds, storedIds.indexOf(drag.fromId), drag.toIndex)
    : storedIds;

  function renderTile(index: number): ReactElement {
    const slot = slots[index];
    const tileProps = { index, size: tileSize, isDisabled: isBusy };
    if (!slot) {
      return (
        <EmptyPhotoTile
          key={index}
          {...tileProps}
          isLocked={!isPremium && index >= MAX_FREE_PHOTO_COUNT}
          onPress={() => {
            setSelectedIndex(slots.length);
            picker.openMenu();
          }}
        />
      );
    }
    const photo = slot.replacement ?? slot.photo;
    const state = getPhotoState(photo, isPremium);
    return (
      <DraggableTile
        key={slot.photo.id}
        {...tileProps}
        displayIndex={displayedIds.indexOf(slot.photo.id)}
        tileCount={slots.length}
        label={t('profile.photos.tile', {
          position: index + 1,
          state: t(`profile.photos.states.${state}`),
        })}
        onPress={() => {
          setSelectedIndex(index);
          setIsMenuOpen(true);
        }}
        onDrag={toIndex => setDrag({ fromId: slot.photo.id, toIndex })}
        onDrop={toIndex => editor.movePhoto(index, toIndex).then(() => setDrag(null))}
      >
        <PhotoTileContent photo={photo} state={state} />
      </DraggableTile>
    );
  }

  return (
    <View style={styles.section}>
      <FormField
        label={t('profile.photos.title')}
        hint={
          isPremium
            ? t('profile.photos.hint')
            : t('profile.photos.freeHint', { limit: MAX_PREMIUM_PHOTO_COUNT })
        }
        accessory={
          isBusy && (
            <ActivityIndicator aria-label={t('profile.photos.saving')} color={colors.primaryText} />
          )
        }
      >
        <View style={styles.grid} onLayout={event => setGridWidth(event.nativeEvent.layout.width)}>
          {gridWidth > 0 && TILE_INDEXES.map(renderTile)}
        </View>
      </FormField>
      {faceError !== null && <Banner variant="danger" message={faceError} />}
      <PhotoReviewNotes />
      <PhotoMenu
        editor={editor}
        index={selectedIndex}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onReplace={picker.openMenu}
      />
      <ActionMenu {...picker.menuProps} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  grid: { width: '100%', maxWidth: 430, aspectRatio: 1 },
}));
