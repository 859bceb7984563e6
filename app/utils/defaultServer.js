import Constants from 'expo-constants';

/** A build may carry its organisation's server. Without one, the app asks for the address. */
export const defaultServerUrl = () => Constants.expoConfig?.extra?.serverUrl ?? '';
