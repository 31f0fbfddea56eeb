import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useToast} from '../../hooks/useToast';
import {CARD_SIZE} from './cardGeometry';

/** Captures the view in `cardRef`, to share it or to save it to the photo library. */
export function useCardExport(linkUrl: string) {
  const {t} = useTranslation();
  const {cardCapture, sharing, photoLibrary} = useDevice();
  const {showToast} = useToast();
  const cardRef = useRef<View>(null);

  function captureCard(): Promise<string> {
    if (!cardRef.current) {
      throw new Error('cardRef must be attached to a view before a capture.');
    }
    return cardCapture.capturePng(cardRef.current, CARD_SIZE);
  }

  const share = useMutation({
    mutationFn: async () =>
      sharing.shareStory({imageUri: await captureCard(), linkUrl}),
    onError: () => showToast({message: t('share.shareFailed')}),
  });
  const save = useMutation({
    mutationFn: async () => photoLibrary.saveImage(await captureCard()),
    onSuccess(result) {
      if (result === 'saved') {
        showToast({message: t('share.saved')});
      }
    },
    onError: () => showToast({message: t('share.saveFailed')}),
  });
  return {cardRef, share, save};
}
