import { LICENSE_STYLES } from './offices/OfficeCard.js';

const KIND_STYLES = { ai: { icon: 'bot', tone: 'primary' }, advisor: { icon: 'headset', tone: 'accent' } };

/**
 * @param {import('../../services/chat/createChatStore.js').Thread} thread
 * @returns {{ icon: string, tone: string }}
 */
export function getThreadTile({ kind, office }) {
  return KIND_STYLES[kind] ?? LICENSE_STYLES[office.licenseType];
}
