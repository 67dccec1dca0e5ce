import { createStore, del, get, set } from 'idb-keyval';

import type { Files, LocalFile } from '@/services/files';

const fileStore = createStore('files', 'files');

function describeFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, size: file.size };
}

async function readFile({ uri, name, mimeType }: LocalFile): Promise<File> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}

function pickFile(accept: string): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserFiles: Files = {
  pickDocument: () => pickFile(''),
  pickPhoto: () => pickFile('image/*'),
  createTextFile: async (name, mimeType, content) =>
    describeFile(new File([content], name, { type: mimeType })),
  async storeFile(key, file) {
    await set(key, await readFile(file), fileStore);
    return file;
  },
  async getStoredFile(key) {
    const file = await get<File>(key, fileStore);
    return file ? describeFile(file) : null;
  },
  deleteStoredFile: (key) => del(key, fileStore),
  clearCache: async () => {},
  async appendToFormData(formData, fieldName, file) {
    formData.append(fieldName, await readFile(file));
  },
};
