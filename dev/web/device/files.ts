import {domToPng} from 'modern-screenshot';
import type {
  CardCapture,
  PhotoLibrary,
  PickedFile,
  Pickers,
  Sharing,
} from '../../../src/device/Device';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    toFormData() {
      const formData = new FormData();
      formData.append('file', file);
      return formData;
    },
  };
}

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    };
    document.body.append(input);
    input.click();
  });
}

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
}

export const pickers: Pickers = {
  pickImage: () => pickFile('image/jpeg,image/png,image/webp'),
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),
};

// A desktop browser has no share sheet or photo library, so both download.
export const sharing: Sharing = {
  shareStory: async ({imageUri}) =>
    downloadFile(imageUri, 'bambalina-story.png'),
  shareFile: async ({name, mimeType, content}) =>
    downloadFile(
      URL.createObjectURL(new Blob([content], {type: mimeType})),
      name,
    ),
};

export const photoLibrary: PhotoLibrary = {
  async saveImage(imageUri) {
    downloadFile(imageUri, 'bambalina.png');
    return 'saved';
  },
};

export const cardCapture: CardCapture = {
  // react-native-web renders a View as a DOM element.
  capturePng: (view, size) =>
    domToPng(view as unknown as HTMLElement, {
      ...size,
      style: {
        width: `${size.width / devicePixelRatio}px`,
        height: `${size.height / devicePixelRatio}px`,
        transform: `scale(${devicePixelRatio})`,
        transformOrigin: '0 0',
      },
    }),
};
