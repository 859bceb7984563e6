// Most desktop browsers have no share sheet.
export const SHARING = { icon: 'copy', label: 'invite.copy', done: 'invite.copied' };

export const share = (message) => navigator.clipboard.writeText(message);
