import NetInfo from '@react-native-community/netinfo';

// Must precede every other NetInfo call, or iOS polls an outside address.
NetInfo.configure({reachabilityShouldRun: () => false});

export const isOnline = async () =>
  (await NetInfo.refresh()).isConnected !== false;
