import {screen} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import {createLinking} from '../../src/navigation/linking';
import {getQueryClient, renderApp} from './support/renderApp';
import {setUpSampleServer} from './support/setUpSampleServer';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const {Tabs, ...stackScreens} = createLinking('').config.screens;
const LINKED_ROUTES = Object.entries({...Tabs.screens, ...stackScreens}).map(
  ([name, config]) => ({name, pattern: config.path ?? config}),
);

const server = setUpSampleServer();
const consoleWarn = jest.spyOn(console, 'warn');
const consoleError = jest.spyOn(console, 'error');

function buildPath(pattern: string): string {
  const params = {...server.routeParams, list: 'followers'};
  return pattern.replace(/:(\w+)\??/g, (_match, paramName) => {
    if (!params[paramName]) {
      throw new Error(`sampleServer.mts has no value for :${paramName}.`);
    }
    return params[paramName];
  });
}

function listPropValues(getValue: (props: object) => unknown) {
  const nodes = screen.UNSAFE_root.findAll(node =>
    Boolean(getValue(node.props)),
  );
  return new Set(nodes.flatMap(node => getValue(node.props)));
}

function getHostType({type, parent}: ReactTestInstance): string {
  return typeof type === 'string' ? type : getHostType(parent);
}

/** A phone cannot render such text, but a browser and the test renderer accept it. */
function listTextOutsideText() {
  return screen.UNSAFE_root.findAll(node =>
    node.children.some(child => typeof child === 'string'),
  )
    .filter(node => getHostType(node) !== 'Text')
    .flatMap(node => node.children.filter(child => typeof child === 'string'));
}

function expectCleanRender(routeName: string) {
  const failedQueries = getQueryClient()
    .getQueryCache()
    .findAll({predicate: ({state}) => state.status === 'error'});

  expect(listPropValues(({route}) => route?.name)).toContain(routeName);
  expect(failedQueries.map(({queryKey}) => queryKey)).toEqual([]);
  expect(listTextOutsideText()).toEqual([]);
  expect(consoleWarn).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
}

test.each([
  ...LINKED_ROUTES,
  {name: 'MyLists', pattern: 'MyLists?segment=seen'},
  {name: 'MyLists', pattern: 'MyLists?segment=ranking'},
])('$name renders the sample content at /$pattern', async ({name, pattern}) => {
  await renderApp(buildPath(pattern), server);

  expectCleanRender(name);
});

test.each(['Friends', 'MyLists', 'Profile', 'Settings', 'SignIn'])(
  '%s renders for a guest',
  async name => {
    await renderApp(name, {url: server.url});

    expectCleanRender(name);
  },
);

test('every route has a link, so that the tests above cover it', async () => {
  await renderApp('Search', server);

  expect(listPropValues(({state}) => state?.routeNames)).toEqual(
    new Set(['Tabs', ...LINKED_ROUTES.map(({name}) => name)]),
  );
});
