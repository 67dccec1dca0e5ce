import type { Files, LocalFile } from '@/services/files';

export class FakeFiles implements Files {
  /** What the pickers return; null simulates a cancellation. */
  pickedFile: LocalFile | null = null;
  /** The content of each file from `createTextFile`, by URI. */
  readonly contents = new Map<string, string>();
  readonly storedFiles = new Map<string, LocalFile>();

  async pickDocument() {
    return this.pickedFile;
  }

  async pickPhoto() {
    return this.pickedFile;
  }

  async createTextFile(name: string, mimeType: string, content: string) {
    const uri = `memory:///${name}`;
    this.contents.set(uri, content);
    return { uri, name, mimeType, size: new TextEncoder().encode(content).length };
  }

  async storeFile(key: string, file: LocalFile) {
    this.storedFiles.set(key, file);
    return file;
  }

  async getStoredFile(key: string) {
    return this.storedFiles.get(key) ?? null;
  }

  async deleteStoredFile(key: string) {
    this.storedFiles.delete(key);
  }

  async clearCache() {}

  async appendToFormData(formData: FormData, fieldName: string, file: LocalFile) {
    formData.append(fieldName, this.contents.get(file.uri) ?? file.uri);
  }
}
