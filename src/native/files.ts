import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/lib/ports';

const EXPORT_DIRECTORY = 'exports';

/** The cache subdirectory to which expo-document-picker copies a file, on both platforms. */
const IMPORT_DIRECTORY = 'DocumentPicker';

export const files: Files = {
  async pick() {
    // A CSV file's MIME type varies with its source, so the importer checks the content instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      size: file.size,
      // On iOS `File.text()` rejects invalid UTF-8, such as a spreadsheet saved as Windows-1252.
      text: async () => new TextDecoder().decode(await file.bytes()),
    };
  },

  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // The file stays in the cache, since the receiving app may read it after this resolves.
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};

/** Deletes the cached copies of imported and exported files. */
export function deleteCachedFiles(): void {
  for (const name of [EXPORT_DIRECTORY, IMPORT_DIRECTORY]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
