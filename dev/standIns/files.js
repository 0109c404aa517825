import { chooseFile } from './chooseFile';

let exportUrl = null;

export const exportStore = {
  async writeFile(fileName, textParts) {
    await exportStore.deleteFiles();
    const parts = [];
    for await (const part of textParts) {
      parts.push(part);
    }
    exportUrl = URL.createObjectURL(new Blob(parts));
    return { fileName, url: exportUrl };
  },

  async deleteFiles() {
    URL.revokeObjectURL(exportUrl);
    exportUrl = null;
  },
};

function downloadFile({ fileName, url }) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

export const shareSheet = {
  shareFile: async file => downloadFile(file),
};

async function readUtf8Text(file) {
  const bytes = await file.arrayBuffer();
  // `ignoreBOM` keeps the byte order mark in the text, as the phone's reader does.
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  try {
    return decoder.decode(bytes);
  } catch (cause) {
    const error = new Error(`File "${file.name}" is not UTF-8`, { cause });
    error.code = 'NOT_UTF8';
    throw error;
  }
}

export const documentPicker = {
  async saveFile(file) {
    downloadFile(file);
    return true;
  },

  async pickFile() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      size: file.size,
      readText: () => readUtf8Text(file),
    };
  },
};
