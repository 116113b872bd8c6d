import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { i18n } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferences';
import { NativeLayoutDirection } from './NativeLayoutDirection';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

/** Starts on an English device, and renders before the stored preference has been read. */
async function startApp({ storedLanguage, isLayoutRtl }) {
  await usePreferencesStore.setState({ language: 'system' });
  const storedValue = { state: { language: storedLanguage }, version: 0 };
  await AsyncStorage.setItem('preferences', JSON.stringify(storedValue));
  jest.replaceProperty(I18nManager, 'isRTL', isLayoutRtl);
  jest.clearAllMocks();
  const hydration = usePreferencesStore.persist.rehydrate();
  render(<NativeLayoutDirection />);
  await act(async () => hydration);
}

test('reloads only for a change of direction, after storing the language', async () => {
  await startApp({ storedLanguage: 'system', isLayoutRtl: false });
  reloadAppAsync.mockImplementation(() => AsyncStorage.getItem('preferences'));

  await act(async () => usePreferencesStore.getState().setLanguage('de'));
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await act(async () => usePreferencesStore.getState().setLanguage('ar'));
  expect(forceRtl).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(await reloadAppAsync.mock.results[0].value).toContain('"language":"ar"');
});

test('starts in the stored language without a reload when the layout matches it', async () => {
  await startApp({ storedLanguage: 'ar', isLayoutRtl: true });
  expect(forceRtl).not.toHaveBeenCalledWith(false);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  expect(i18n.t('challenge.pointCount', { count: 2 })).toBe('نقطتان');
});
