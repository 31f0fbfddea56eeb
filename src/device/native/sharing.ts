import {Linking, Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import type {Sharing} from '../Device';

// Hermes provides both globals, but React Native's types omit them.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};
declare function btoa(binaryText: string): string;

function encodeUtf8AsBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

async function isInstagramInstalled(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return Linking.canOpenURL('instagram-stories://share');
  }
  const {isInstalled} = await Share.isPackageInstalled('com.instagram.android');
  return isInstalled;
}

export function createSharing(instagramAppId: string): Sharing {
  return {
    async shareStory({imageUri, linkUrl}) {
      if (instagramAppId && (await isInstagramInstalled())) {
        await Share.shareSingle({
          social: Social.InstagramStories,
          appId: instagramAppId,
          backgroundImage: imageUri,
          attributionURL: linkUrl,
        });
        return;
      }
      // No message: iOS hides targets that accept only images when text is
      // attached, and the card's QR code already holds the link.
      await Share.open({url: imageUri, type: 'image/png', failOnCancel: false});
    },

    async shareFile({name, mimeType, content}) {
      const [mediaType] = mimeType.split(';');
      await Share.open({
        // With `url` and `filename`, Android would append a second extension.
        urls: [`data:${mediaType};base64,${encodeUtf8AsBase64(content)}`],
        filenames: [name],
        type: mediaType,
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
  };
}
