import { endpoints } from '@carnation/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setEndpointData } from '@/api/cache';
import { queryClient } from '@/api/queryClient';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { createSessionServices } from '../../../dev/testing/sessionServices';
import { MarkdownView } from '../MarkdownView';
import { HighRiskWarning } from './HighRiskWarning';
import { LegalStatusCard } from './LegalStatusCard';

const mockNavigate = jest.fn();
jest.mock('@/navigation/useAppNavigation', () => ({
  useAppNavigation: () => ({ navigate: mockNavigate }),
}));
jest.mock('@/api/client', () => ({ callEndpoint: jest.fn() }));
jest.useFakeTimers();

afterEach(() => queryClient.clear());

async function renderOffline(element, services = createSessionServices()) {
  onlineManager.setOnline(false);
  queryClient.clear();
  const country = {
    countryCode: 'UG',
    countryName: 'Uganda',
    sameSexActs: 'criminalised',
    maximumPenalty: 'death',
    warning: null,
  };
  setEndpointData(endpoints.listHighRiskCountries, { language: 'en' }, { items: [country] });
  renderWithProviders(element, { services });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('the browsing warning shows offline until it is dismissed, also after a restart', async () => {
  const services = createSessionServices();
  await renderOffline(<HighRiskWarning countryCode="UG" />, services);
  expect(screen.getByText(/The death penalty is possible/)).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  screen.unmount();
  await renderOffline(<HighRiskWarning countryCode="UG" />, services);
  expect(screen.toJSON()).toBeNull();
});

test('another country gets no browsing warning', async () => {
  await renderOffline(<HighRiskWarning countryCode="ES" />);
  expect(screen.toJSON()).toBeNull();
});

test('the legal status card shows a high-risk country offline and opens Rights', async () => {
  await renderOffline(<LegalStatusCard countryCode="UG" />);
  await userEvent.press(screen.getByRole('button', { name: /Same-sex acts are a crime/ }));
  expect(mockNavigate).toHaveBeenCalledWith('Rights', { countryCode: 'UG' });
});

test('Markdown opens only web links and renders no image URL', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  render(
    <MarkdownView>
      {
        '- [x] [Web](HTTPS://example.com) [Phone](tel:1)\n\n> ![Flag](https://example.com/flag.png)\n\n| a |\n| - |\n| b |'
      }
    </MarkdownView>,
  );
  await userEvent.press(screen.getByRole('link'));
  expect(openUrl).toHaveBeenCalledWith('https://example.com');
  expect(JSON.stringify(screen.toJSON())).not.toContain('flag.png');
});
