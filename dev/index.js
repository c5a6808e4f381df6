// The browser preview. With a plain address it is a fresh install on real storage.
import {AppRegistry} from 'react-native';
import App from '../App';
import {deviceServices} from '../data/device';
import BrowserStandIn from './BrowserStandIn';
import {servicesAskedFor} from './options';

const asked = servicesAskedFor(new URLSearchParams(location.search));

AppRegistry.registerComponent('Lucerna', () => App);
AppRegistry.runApplication('Lucerna', {
  rootTag: document.getElementById('root'),
  initialProps: {
    services: {...deviceServices, Browser: BrowserStandIn, ...asked},
  },
});
