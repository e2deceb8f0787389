export const CHANNEL_ICONS = { email: 'mail', phone: 'phone' };
