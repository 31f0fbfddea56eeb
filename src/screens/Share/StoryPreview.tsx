import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {ScrollContent} from '../../components/ScrollContent';
import {useDevice} from '../../device/DeviceContext';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {ScaledCardFrame} from './ScaledCardFrame';
import {StoryCard, type StoryContent} from './StoryCard';
import {useCardExport} from './useCardExport';
import {usePosterLoading} from './usePosterLoading';

interface StoryPreviewProps extends StoryContent {
  linkPath: string;
  /** What the card says, for screen readers. */
  descriptionParts: string[];
}

export function StoryPreview({
  linkPath,
  descriptionParts,
  ...content
}: StoryPreviewProps) {
  const {t} = useTranslation();
  const linkUrl = useServices().apiUrl + linkPath;
  const {posters, isLoading, markSettled} = usePosterLoading(content.posters);
  const {cardRef, share, save} = useCardExport(linkUrl);
  const isDisabled = isLoading || share.isPending || save.isPending;
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <ScaledCardFrame
        label={t('share.preview', {description: descriptionParts.join(', ')})}>
        <StoryCard
          {...content}
          ref={cardRef}
          posters={posters}
          linkUrl={linkUrl}
          onPosterLoadEnd={markSettled}
        />
      </ScaledCardFrame>
      <View style={styles.actions}>
        <Button
          variant="primary"
          icon="share-variant"
          label={t('share.shareToStories')}
          isBusy={isLoading || share.isPending}
          disabled={isDisabled}
          onPress={() => share.mutate()}
        />
        <Button
          icon="tray-arrow-down"
          label={t('share.saveImage')}
          isBusy={save.isPending}
          disabled={isDisabled}
          onPress={() => save.mutate()}
        />
        {save.data === 'permissionDenied' && <PermissionNotice />}
      </View>
    </ScrollContent>
  );
}

function PermissionNotice() {
  const {t} = useTranslation();
  const {links} = useDevice();
  const {showError} = useToast();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <ErrorText message={t('share.permissionDenied')} />
      </View>
      <Button
        variant="link"
        label={t('share.openSettings')}
        onPress={() => links.openAppSettings().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  actions: {gap: spacing.sm},
});
