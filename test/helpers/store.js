import {use} from 'react';
import {ServicesContext} from '../../data/services';
import {CONTEXTS} from '../../data/Store/hooks';
import Store from '../../data/Store/Store';
import {launchOn, servicesFor} from './app';

/** The real store and repository without pages. `store` always holds what pages would read. */
export async function launchStore(options, services = servicesFor(options)) {
  const store = {};
  function Probe() {
    for (const [name, context] of Object.entries(CONTEXTS)) {
      store[name] = use(context);
    }
    return null;
  }
  const Root = () => (
    <ServicesContext value={services}>
      <Store>
        <Probe />
      </Store>
    </ServicesContext>
  );
  return {...(await launchOn(services, Root)), store};
}
