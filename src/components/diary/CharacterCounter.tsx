import {countCharacters} from '@bambalina/core/validation/text';
import {useFormatter} from '../../hooks/useFormatter';
import {AppText} from '../AppText';

export function CharacterCounter({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}) {
  const {formatNumber} = useFormatter();
  const length = countCharacters(text);
  return (
    <AppText variant="caption" color={length > maxLength ? 'danger' : 'muted'}>
      {formatNumber(length)} / {formatNumber(maxLength)}
    </AppText>
  );
}
