import type {FontFace} from '@bambalina/core/posters/drawing';
import {createRequire} from 'node:module';

const {resolve} = createRequire(import.meta.url);

export const FONT_FILES: Record<FontFace, string> = {
  regular: resolve('inter-ui/web/Inter-Regular.woff2'),
  semiBold: resolve('inter-ui/web/Inter-SemiBold.woff2'),
  extraBold: resolve('inter-ui/web/Inter-ExtraBold.woff2'),
  extraBoldItalic: resolve('inter-ui/web/Inter-ExtraBoldItalic.woff2'),
};
