import type { Sharing } from '@/services/device/sharing';

/** Shared text goes to the clipboard, and a shared file to the browser's downloads. */
export const browserSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
