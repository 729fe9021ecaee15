import type { PickedFile, Sources } from '@hitherly/core';
import { MAX_FILE_BYTES } from '@hitherly/core/protocol/limits';
import { getDocumentAsync } from 'expo-document-picker';
import Files from '../modules/files';
import { keepReadable } from './files/keep';
import { readable } from './files/readable';

export const sources: Sources = {
  inspect: (uri) => Files.inspect(uri, MAX_FILE_BYTES),
  open: async (uri) => readable(await Files.openSource(uri)),
  release: (uri) => Files.letGo(uri),
};

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return assets ? keepReadable(Files, assets) : [];
}
