// Most desktop browsers have no share sheet.
export const SHARING = { icon: 'copy', label: 'sharing.copy', done: 'sharing.copied' };

export const share = (message) => navigator.clipboard.writeText(message);
