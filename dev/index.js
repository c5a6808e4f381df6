// The browser preview. With a plain address it is a fresh install on real storage.
import {AppRegistry} from 'react-native';
import App from '../App';
import {deviceServices} from '../data/device';
import BrowserStandIn from './BrowserStandIn';
import {addFonts} from './fonts';
import {servicesAskedFor} from './options';

servicesAskedFor(new URLSearchParams(location.search)).then(asked => {
  addFonts();
  AppRegistry.registerComponent('Lucerna', () => App);
  AppRegistry.runApplication('Lucerna', {
    rootTag: document.getElementById('root'),
    initialProps: {
      services: {...deviceServices, Browser: BrowserStandIn, ...asked},
    },
  });
});
