import { NavigationContainer } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';
import { ActionMenu } from './ActionMenu';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

jest.useFakeTimers();
// Unlike the native Modal, the Modal mock applies aria-hidden to nested modals.
configure({ defaultIncludeHiddenElements: true });

function Providers({ children }) {
  return (
    <NavigationContainer>
      {children}
      <OverlayHost />
    </NavigationContainer>
  );
}

function MenuWithSheet({ onAction }) {
  const [openOverlay, setOpenOverlay] = useState('menu');
  const openSheet = () => {
    onAction(screen.UNSAFE_queryAllByType(Modal).length);
    setOpenOverlay('sheet');
  };
  return (
    <>
      <ActionMenu
        isOpen={openOverlay === 'menu'}
        onClose={() => setOpenOverlay(null)}
        actions={[{ label: 'Report', onPress: openSheet }]}
      />
      <Sheet
        isOpen={openOverlay === 'sheet'}
        isDirty
        title="Reason"
        onClose={() => setOpenOverlay(null)}
      >
        <AppText>Typed note</AppText>
      </Sheet>
    </>
  );
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

it('runs a menu action after dismissal and asks before closing a dirty sheet', async () => {
  const recordModalCount = jest.fn();
  render(<MenuWithSheet onAction={recordModalCount} />, { wrapper: Providers });

  await pressButton('Report');
  await pressButton('Close');
  expect(recordModalCount.mock.calls).toEqual([[0]]);

  await pressButton('Keep editing');
  expect(await screen.findByText('Typed note')).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('Discard');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
});

it('ignores a second press of a Button until the promise of the first settles', async () => {
  let resolveSave;
  const saveChanges = jest.fn(() => new Promise(resolve => (resolveSave = resolve)));
  render(<Button label="Save" onPress={saveChanges} />);

  await pressButton('Save');
  await pressButton('Save');
  expect(saveChanges).toHaveBeenCalledTimes(1);

  await act(async () => resolveSave());
  await pressButton('Save');
  expect(saveChanges).toHaveBeenCalledTimes(2);
});

it('announces a danger Banner, and no other variant by default', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  render(
    <>
      <Banner variant="danger" message="Not sent" />
      <Banner variant="warning" message="Under review" />
    </>,
  );

  expect(announce.mock.calls).toEqual([['Not sent']]);
});
