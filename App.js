import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import Notices from './components/notices/Notices';
import {ServicesContext} from './data/services';
import Store from './data/Store/Store';
import PageStack from './pages/PageStack';
import Pauses from './pages/Pauses/Pauses';

export default function App({services}) {
  return (
    <ServicesContext value={services}>
      <Store>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Pauses>
            <PageStack />
          </Pauses>
          <Notices />
        </SafeAreaProvider>
      </Store>
    </ServicesContext>
  );
}
