import { appLifecycle } from '../src/services/appLifecycle';

export const postToPreviewPage = message =>
  window.parent.postMessage(message, window.location.origin);

/** The preview page shows, outside the frame, what a phone would open or share. */
const reportAction = async (action, text) =>
  postToPreviewPage({ action, text });

const pickFile = () =>
  new Promise(resolve => {
    const input = window.document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });

const shareFile = ({ baseName, extension, text }) => {
  const link = window.document.createElement('a');
  link.download = `${baseName}.${extension}`;
  link.href = URL.createObjectURL(new Blob([text]));
  link.click();
  return reportAction(`Shared as ${link.download}`, text);
};

export const browserDevice = {
  appLifecycle,
  links: {
    openUrl: url => reportAction('Opened in the browser', url),
    openSystemSettings: () => reportAction('Opened', 'The system settings'),
    shareText: ({ message }) => reportAction('Shared', message),
  },
  files: { pickFile, shareFile, removeTemporaryFiles: async () => {} },
  deviceLocale: {
    getLanguageTags: () => [...window.navigator.languages],
    uses24HourClock: () => true,
  },
};
