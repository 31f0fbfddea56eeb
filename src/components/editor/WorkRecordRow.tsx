import {GENRE_LABELS} from '@bambalina/core/catalogue/genres';
import type {WorkRecord} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {CardRow} from '../CardRow';

export function WorkRecordRow({
  work,
  onPress,
}: {
  work: WorkRecord;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const {language} = useServices();
  const details = [
    ...work.genres.map(genre => GENRE_LABELS[genre][language]),
    t('editor.productionCount', {count: work.productionCount}),
  ];
  return (
    <CardRow
      icon="book-open-outline"
      label={work.title}
      description={details.join(' · ')}
      onPress={onPress}
    />
  );
}
