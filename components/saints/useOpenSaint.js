import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Reuses a saint's page that is already open, so that links between pages cannot grow the stack. */
export function useOpenSaint() {
  const navigation = useNavigation();
  return useCallback(
    id => navigation.navigate('Saint', {id}, {pop: true}),
    [navigation],
  );
}
