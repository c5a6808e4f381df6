import {AppRegistry} from 'react-native';
import {WebView} from 'react-native-webview';
import App from './App';
import appConfig from './app.json';
import {deviceServices} from './data/device';

const services = {...deviceServices, Browser: props => <WebView {...props} />};

function Lucerna() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => Lucerna);
