import {act} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createOnShouldStartLoadWithRequest} from 'react-native-webview/lib/WebViewShared';
import {LINKS} from '../../pages/About/links';
import {launch, see, seek, tap, tapEach} from '../helpers/app';
import {answerGate, submitAnswer} from '../helpers/parent';

const browser = () => see('outside.browser').props;

async function reachGate(locale) {
  const phone = await launch({locale});
  await tapEach('today.about', 'about.link.catechism');
  return phone;
}

test('a wrong answer opens nothing and checks nothing, and the next try has a new question', async () => {
  const phone = await reachGate();
  const question = see('gate.question').props.children;
  await answerGate(1);
  expect([seek('gate'), seek('outside')]).toEqual([null, null]);
  expect(phone.isOnline).not.toHaveBeenCalled();
  await tap('about.link.catechism');
  expect(see('gate.question')).not.toHaveTextContent(question);
});

test('an answer that is not a number gets a message and is kept', async () => {
  await reachGate();
  await submitAnswer('ninety');
  expect(see('gate.unclear')).toBeOnTheScreen();
  expect(see('gate.answer')).toHaveDisplayValue('ninety');
});

test.each([
  ['a load error', () => act(async () => browser().onError())],
  ['an HTTP error', () => act(async () => browser().onHttpError())],
  ['a stall', phone => phone.wait(15000)],
])('%s gives the offline message and goes back', async (_, fail) => {
  const phone = await reachGate();
  await answerGate();
  await fail(phone);
  expect(see('notice.offline')).toHaveTextContent(
    /Cannot open the page offline/,
  );
  expect(see('about.version')).toBeOnTheScreen();
});

test('a loaded page stays open, in the reader’s language', async () => {
  const phone = await reachGate('fr');
  await answerGate();
  await act(async () => browser().onLoad());
  await phone.wait(20000);
  expect(browser().source).toEqual({uri: LINKS.catechism.fr});
});

test('the WebView’s own guard admits the listed page alone and hands nothing to the system', async () => {
  await reachGate();
  await answerGate();
  const {originWhitelist, onShouldStartLoadWithRequest, source} = browser();
  const decide = jest.fn();
  const guard = createOnShouldStartLoadWithRequest(
    decide,
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  const urls = [
    source.uri,
    `${source.uri}/more`,
    'https://elsewhere.example/',
    'mailto:a@elsewhere.example',
  ];
  urls.forEach(url => guard({nativeEvent: {url}}));
  browser().onOpenWindow({nativeEvent: {targetUrl: urls[2]}});
  expect(decide.mock.calls.map(([isAllowed]) => isAllowed)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
  expect(Linking.openURL).not.toHaveBeenCalled();

  await act(async () => browser().onNavigationStateChange({url: urls[2]}));
  expect(seek('outside.browser')).toBeNull();
});
