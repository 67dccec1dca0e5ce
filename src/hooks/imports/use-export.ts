import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';

import { useServices } from '@/contexts/services-context';
import { formatCsvExport, formatJsonExport } from '@/domain/export';
import { useGetLibrary } from '@/hooks/use-library';

export type ExportFormat = 'json' | 'csv';

const FORMATS = {
  json: { mimeType: 'application/json', formatContent: formatJsonExport },
  csv: { mimeType: 'text/csv', formatContent: formatCsvExport },
};

/** Writes the library on this device to a file and opens the share sheet. Needs no network. */
export function useExport() {
  const { files, sharing } = useServices();
  const getLibrary = useGetLibrary();
  return useMutation({
    async mutationFn(format: ExportFormat) {
      const { mimeType, formatContent } = FORMATS[format];
      const now = new Date();
      const fileName = `sayso-${lightFormat(now, 'yyyy-MM-dd')}.${format}`;
      const content = formatContent(getLibrary(), now);
      await sharing.shareFile(await files.createTextFile(fileName, mimeType, content));
    },
  });
}
