import {NavigationContainer, useIsFocused} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {useStillness} from '../components/layout/useStillness';
import {useSaved} from '../data/Store/hooks';
import LaggingProgress from '../data/Store/LaggingProgress';
import PageGuard from './PageGuard';
import {FADING, SLIDING} from './pageOptions';
import {ROUTES, WELCOME_ROUTES} from './routes';

const Stack = createStackNavigator();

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
