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

const PAGE = {
  cardOverlayEnabled: false,
  cardStyle: arrange.fill,
  // An edge swipe would compete with page turns and drags.
  gestureEnabled: false,
  headerShown: false,
};

function arriving(cardStyleInterpolator, duration) {
  const timing = {animation: 'timing', config: {duration}};
  return {cardStyleInterpolator, transitionSpec: {open: timing, close: timing}};
}

const SLIDING = arriving(CardStyleInterpolators.forHorizontalIOS, 260);
const FADING = arriving(CardStyleInterpolators.forFadeFromCenter, 150);
/** The first page never arrives, and setting its motion up would slow the start. */
const IN_PLACE = {animation: 'none'};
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
  const arrival = useStillness() ? FADING : SLIDING;
  return useMemo(
    () => (
      <NavigationContainer documentTitle={NO_TITLE}>
        <Stack.Navigator screenLayout={framed} screenOptions={PAGE}>
          {Object.entries(routes).map(([name, load], index) => (
            <Stack.Screen
              getComponent={load}
              key={name}
              name={name}
              options={index ? arrival : IN_PLACE}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    ),
    [routes, arrival],
  );
}
