import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { format } from 'node:util';
import { signOut } from '@/api/session';
import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { AREAS } from '@/navigation/routes';
import { useSession } from '@/stores/session';
import App from '../../App';
import { screenDriver } from '../../dev/browser/screenDriver';
import { SCREEN_CATALOGUE } from '../../dev/testing/screens/screenCatalogue';
import { createScreenServices } from '../../dev/testing/screens/screenServices';
import { VIEWS_BY_ACCOUNT } from '../../dev/testing/screens/screenViews';
import { createNamePattern } from '../../dev/testing/screens/viewSteps';

// Jest has no XMLHttpRequest, so requests go through the Node.js build.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('@react-native-community/datetimepicker', () => 'SystemDateTimePicker');
jest.mock('@/services/face/countFaces', () => ({ countFaces: async () => 1 }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'MapLibreMap',
  Camera: 'MapLibreCamera',
  Marker: 'MapLibreMarker',
}));

configure({ asyncUtilTimeout: 15_000 });

let serverProcess;
let serverExit;
let server;
const consoleMessages: string[] = [];

beforeAll(async () => {
  serverProcess = fork(require.resolve('../../dev/testing/screens/seededServerProcess'), {
    execArgv: ['--import', 'tsx'],
  });
  serverExit = once(serverProcess, 'exit');
  [server] = await Promise.race([once(serverProcess, 'message'), serverExit]);
  expect(serverProcess.exitCode).toBeNull();
  // Responses and socket events arrive at any time, as on a phone, and so outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterAll(async () => {
  serverProcess.disconnect();
  await serverExit;
});

/** Returns what a phone cannot render: DOM elements, and strings outside a Text. */
function findInvalidNodes(node, parentType = 'root'): string[] {
  if (typeof node === 'string') {
    return parentType === 'Text' ? [] : [`string "${node}" in <${parentType}>`];
  }
  return /^[a-z]/.test(node.type)
    ? [`DOM element <${node.type}>`]
    : (node.children ?? []).flatMap(child => findInvalidNodes(child, node.type));
}

async function waitUntilLoaded() {
  const isLoaded = () =>
    screenDriver.isIdle() && screen.queryAllByLabelText(i18n.t('common.loading')).length === 0;
  await waitFor(() => expect(consoleMessages.length > 0 || isLoaded()).toBe(true));
  expect(consoleMessages.splice(0)).toEqual([]);
}

async function waitForNavigator() {
  await waitFor(() => expect(screenDriver.getRouteName()).toBeDefined());
  await waitUntilLoaded();
}

function getNamePattern(name) {
  return name instanceof RegExp ? name : createNamePattern(screenDriver.getTemplate(name));
}

async function runStep(step) {
  if ('action' in step) {
    await act(async () => screenDriver.runAction(step.action));
  } else if ('label' in step) {
    const field = await screen.findByLabelText(getNamePattern(step.label));
    fireEvent(field, field.type === 'TextInput' ? 'changeText' : 'change', step.text);
  } else {
    const [control] = await screen.findAllByRole(step.role, { name: getNamePattern(step.name) });
    fireEvent.press(control);
  }
  await waitUntilLoaded();
}

test('the catalogue has an entry for every registered screen and tab', () => {
  const routeNames = AREAS.flatMap(area => Object.keys({ ...area.screens, ...area.tabs }));
  expect(routeNames.filter(name => !(name in SCREEN_CATALOGUE))).toEqual([]);
});

describe.each(VIEWS_BY_ACCOUNT)('account $account', ({ account, views }) => {
  let services;
  let app;

  beforeAll(async () => {
    services = await createScreenServices(server.apiUrl, server.fixtures.tokens[account]);
  });

  // The app stays mounted between tests, unless a screen has crashed it.
  beforeEach(async () => {
    if (!navigationRef.isReady()) {
      app?.unmount();
      app = render(<App services={services} />);
      await waitForNavigator();
    }
  });

  afterAll(async () => {
    app?.unmount();
    await signOut(services);
    useSession.setState({ isRestored: false });
  });

  test.each(views)('renders $name with native components only', async view => {
    await act(async () => screenDriver.showRoute(view.getRoute(server.fixtures)));
    await waitUntilLoaded();
    expect(screenDriver.getRouteName()).toBe(view.routeName);
    for (const step of view.steps) {
      await runStep(step);
    }

    if (view.exitStep) {
      await screen.findByRole('button', { name: getNamePattern(view.exitStep.name) });
    } else {
      expect(screen.queryByText(i18n.t('common.loadFailed'))).toBeNull();
      expect(screen.queryByText(i18n.t('common.unavailable.message'))).toBeNull();
    }
    expect([screen.toJSON()].flat().flatMap(root => findInvalidNodes(root))).toEqual([]);
    if (view.exitStep) {
      await runStep(view.exitStep);
      await waitForNavigator();
    }
  });
});
