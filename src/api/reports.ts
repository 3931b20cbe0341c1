import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Reports } from '../core/ports';
import { deleteIfPresent } from './files';

const PAPER_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

export function createReports(): Reports {
  const folder = new Directory(Paths.cache, 'reports');
  return {
    async share({ html, fileName, paper }) {
      // Without `textZoom`, Android applies the system's font size and spills onto a second page.
      const printed = await printToFileAsync({ html, ...PAPER_POINTS[paper], textZoom: 100 });
      folder.create({ idempotent: true });
      const named = new File(folder, fileName);
      await new File(printed.uri).move(named, { overwrite: true });
      await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    clear: async () => deleteIfPresent(folder),
  };
}
