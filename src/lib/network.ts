import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo calls a Google address every minute. This has to run before anything
// subscribes to it, since configuring drops the listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Whether the phone has a network. An unknown state counts as one, so that the request decides. */
export async function isConnected(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected !== false;
}
