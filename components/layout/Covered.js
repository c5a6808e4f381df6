import {createContext, useContext} from 'react';
import {View} from 'react-native';
import {arrange} from '../../styles/arrange';

const CoveredContext = createContext(false);

export const useIsCovered = () => useContext(CoveredContext);

/** Keeps its children's state while hiding them from keyboards, screen readers and Android's Back. */
export default function Covered({isCovered, style, children}) {
  const isParentCovered = useIsCovered();
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      inert={isCovered}
      style={[arrange.fill, style]}>
      <CoveredContext value={isParentCovered || isCovered}>
        {children}
      </CoveredContext>
    </View>
  );
}
