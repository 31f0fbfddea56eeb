import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Section} from '../../components/Section';
import {ExpandButton} from './ExpandButton';

const MAX_UNCOLLAPSED_LENGTH = 280;
const COLLAPSED_LINE_COUNT = 3;

export function Synopsis({text}: {text: string}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <Section title={t('production.synopsis')}>
      <AppText
        color="secondary"
        numberOfLines={
          isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }>
        {text}
      </AppText>
      {isLong && (
        <ExpandButton
          label={t('production.readMore')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Section>
  );
}
