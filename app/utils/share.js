import { Share } from 'react-native';

export const SHARING = { icon: 'share-2', label: 'sharing.share' };

export const share = (message) => Share.share({ message });
