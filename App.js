import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ScreenProvider} from './components/layout/useScreen';
import {StillnessProvider} from './components/layout/useStillness';
import Notices from './components/notices/Notices';
import {ServicesContext} from './data/services';
import Store from './data/Store/Store';
import PageStack from './pages/PageStack';
import Pauses from './pages/Pauses/Pauses';
import WarmUp from './pages/WarmUp';

export default function App({services}) {
  return (
    <ServicesContext value={services}>
      <Store>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ScreenProvider>
            <StillnessProvider>
              <Pauses>
                <PageStack />
              </Pauses>
              <Notices />
              <WarmUp />
            </StillnessProvider>
          </ScreenProvider>
        </SafeAreaProvider>
      </Store>
    </ServicesContext>
  );
}
