import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {ScreenProvider} from '../../components/layout/useScreen';
import {ServicesContext} from '../../data/services';
import Store from '../../data/Store/Store';
import {ROUTES} from '../../pages/routes';
import {launchOn, servicesFor} from './app';

const Stack = createStackNavigator();
const Nothing = () => null;

/** Starts straight on one page, with the real store and nothing to draw beneath it. */
export function openPage(name, params, options) {
  const Root = ({services}) => (
    <ServicesContext value={services}>
      <Store>
        <ScreenProvider>
          <NavigationContainer
            initialState={{routes: [{name: 'Beneath'}, {name, params}]}}>
            <Stack.Navigator
              screenOptions={{animation: 'none', headerShown: false}}>
              <Stack.Screen component={Nothing} name="Beneath" />
              {Object.entries(ROUTES).map(([route, load]) => (
                <Stack.Screen getComponent={load} key={route} name={route} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ScreenProvider>
      </Store>
    </ServicesContext>
  );
  return launchOn(servicesFor(options), Root);
}
