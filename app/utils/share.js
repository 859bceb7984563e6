import { Share } from 'react-native';

export const SHARING = { icon: 'share-2', label: 'invite.share' };

export const share = (message) => Share.share({ message });
