import { getDocumentAsync } from 'expo-document-picker';
import { openPicked } from './picked';
import type { IncomingFile } from './types';

// Mail apps and Windows give a ZIP the other two types, and Android hides what is not listed.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

/** Null when the user closes the picker. */
export async function pickZip(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ type: ZIP_TYPES, base64: false });
  return assets?.[0] ? openPicked(assets[0]) : null;
}
