import Share from 'react-native-share';

/** Resolves to nothing, because Android reports many completed shares as cancelled. */
export async function shareFile(file, { mimeType }) {
  await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
}
