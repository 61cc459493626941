import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/lib/ports';

/** Picks with the browser's file dialog, and shares by download. */
export const files: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0]?.file ?? null;
  },

  async share({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
