import { shareAsync } from 'expo-sharing';
import Files from '../modules/files';

/** Android's installer closes without a word when the app that opened it may not install others. */
const APP_PACKAGE = 'application/vnd.android.package-archive';

interface ReceivedFile {
  fileUri: string;
  mimeType: string;
  viewable: boolean;
}

/** Null when it is no longer in Downloads. */
export async function locate(uri: string, sentType: string): Promise<ReceivedFile | null> {
  const file = await Files.locate(uri);
  const mimeType = file?.mimeType ?? sentType;
  return file && { fileUri: file.fileUri, mimeType, viewable: mimeType !== APP_PACKAGE };
}

/** Opens it, or offers the share sheet when no app opens it. Returns false when it is gone. */
export async function openFile(uri: string, sentType: string): Promise<boolean> {
  const file = await locate(uri, sentType);
  if (!file) return false;
  const opened = file.viewable && (await Files.view(uri, file.mimeType));
  if (!opened) await shareAsync(file.fileUri, { mimeType: file.mimeType });
  return true;
}
