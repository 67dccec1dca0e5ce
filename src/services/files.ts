import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** In bytes. */
  size: number;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<LocalFile | null>;
  /** Resolves to a JPEG below the upload limit, or to null when the user cancels. */
  pickPhoto(): Promise<LocalFile | null>;
  /** Writes `content` as UTF-8 to a temporary file. */
  createTextFile(name: string, mimeType: string, content: string): Promise<LocalFile>;
  /**
   * Copies `file` to storage that the system never evicts. Persist `key`, not the URI: the app's
   * directory moves when iOS updates it.
   */
  storeFile(key: string, file: LocalFile): Promise<LocalFile>;
  getStoredFile(key: string): Promise<LocalFile | null>;
  /** Does nothing when no file is stored under `key`. */
  deleteStoredFile(key: string): Promise<void>;
  /** Deletes cached images and temporary files, which include the user's photos and exports. */
  clearCache(): Promise<void>;
  appendToFormData(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
}

// 1,200 x 1,200 pixels are 4.3 MB uncompressed, so the JPEG is always below the 5 MB upload limit.
const MAX_PHOTO_DIMENSION = 1200;
const PHOTO_QUALITY = 0.85;
const DEFAULT_MIME_TYPE = 'application/octet-stream';
const TEXT_DIRECTORY = 'TextFiles';
// The other names are the Expo modules' own. The rest of the cache holds files still in use.
const TEMPORARY_DIRECTORIES = [TEXT_DIRECTORY, 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

const getStorageDirectory = () => new Directory(Paths.document, 'uploads');

function describeFile(file: File): LocalFile {
  const { uri, name, type, size } = file;
  return { uri, name, mimeType: type || DEFAULT_MIME_TYPE, size };
}

async function resizePhoto({ uri, width, height }: ImagePickerAsset): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
    context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_DIMENSION });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  return new File(result.uri);
}

export const files: Files = {
  async pickDocument() {
    // No type filter: file providers label CSV and JSON inconsistently, and the server decides.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? { ...describeFile(new File(asset.uri)), name: asset.name } : null;
  },

  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? describeFile(await resizePhoto(asset)) : null;
  },

  async createTextFile(name, mimeType, content) {
    const file = new File(Paths.cache, TEXT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return { ...describeFile(file), mimeType };
  },

  async storeFile(key, file) {
    const directory = getStorageDirectory();
    directory.create({ idempotent: true });
    const copy = new File(directory, key);
    await new File(file.uri).copy(copy, { overwrite: true });
    return { ...file, uri: copy.uri };
  },

  async getStoredFile(key) {
    const file = new File(getStorageDirectory(), key);
    return file.exists ? describeFile(file) : null;
  },

  async deleteStoredFile(key) {
    const file = new File(getStorageDirectory(), key);
    if (file.exists) file.delete();
  },

  async clearCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  async appendToFormData(formData, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a file from this descriptor; the DOM types do not know it.
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};
