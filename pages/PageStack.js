import {NavigationContainer, useIsFocused} from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
} from '@react-navigation/stack';
import {useMemo} from 'react';
import {useStillness} from '../components/layout/useStillness';
import {useSaved} from '../data/Store/hooks';
import LaggingProgress from '../data/Store/LaggingProgress';
import {arrange} from '../styles/arrange';
import PageGuard from './PageGuard';
import {ROUTES, WELCOME_ROUTES} from './routes';

const Stack = createStackNavigator();

function pageOptions(cardStyleInterpolator, duration) {
  const timing = {animation: 'timing', config: {duration}};
  return {
    cardStyle: arrange.fill,
    cardStyleInterpolator,
    // An edge swipe would compete with page turns and drags.
    gestureEnabled: false,
    headerShown: false,
    transitionSpec: {open: timing, close: timing},
  };
}

const SLIDING = pageOptions(CardStyleInterpolators.forHorizontalIOS, 260);
const FADING = pageOptions(CardStyleInterpolators.forFadeFromCenter, 150);
const NO_TITLE = {enabled: false};

/** A tap never waits for the pages beneath the open one. */
function PageFrame({children}) {
  return (
    <LaggingProgress lags={!useIsFocused()}>
      <PageGuard>{children}</PageGuard>
    </LaggingProgress>
  );
}

const framed = ({children}) => <PageFrame>{children}</PageFrame>;

export default function PageStack() {
  const routes = useSaved('settings').welcomed ? ROUTES : WELCOME_ROUTES;
  const options = useStillness() ? FADING : SLIDING;
  return useMemo(
    () => (
      <NavigationContainer documentTitle={NO_TITLE}>
        <Stack.Navigator screenLayout={framed} screenOptions={options}>
          {Object.entries(routes).map(([name, load]) => (
            <Stack.Screen getComponent={load} key={name} name={name} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    ),
    [routes, options],
  );
}
