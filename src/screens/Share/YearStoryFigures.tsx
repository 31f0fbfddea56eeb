import {GENRE_LABELS} from '@bambalina/core/catalogue/genres';
import type {YearSummary} from '@bambalina/core/statistics/yearSummary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {G, Rect} from 'react-native-svg';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../styles/theme';
import {CARD_CONTENT_WIDTH, getColumnCenterX} from './cardGeometry';
import {CardText} from './CardText';

const BAR = {width: 48, minHeight: 8, maxHeight: 140};

interface ColumnsProps<Item> {
  items: Item[];
  top: number;
  /** Draws one column, around x = 0 and from y = 0. */
  children: (item: Item, columnWidth: number) => ReactNode;
}

function Columns<Item>({items, top, children}: ColumnsProps<Item>) {
  const columnWidth = CARD_CONTENT_WIDTH / items.length;
  return items.map((item, index) => (
    <G
      key={index}
      transform={`translate(${getColumnCenterX(index, items.length, columnWidth)} ${top})`}>
      {children(item, columnWidth)}
    </G>
  ));
}

export function CardTotals({
  totals,
  top,
}: {
  totals: {value: string; label: string}[];
  top: number;
}) {
  return (
    <Columns items={totals} top={top}>
      {({value, label}, width) => (
        <>
          <CardText
            text={value}
            variant="display"
            maxFontSize={104}
            x={0}
            top={0}
            width={width}
            color={colors.amber}
          />
          <CardText
            text={label}
            variant="caption"
            maxFontSize={34}
            x={0}
            top={116}
          />
        </>
      )}
    </Columns>
  );
}

export function CardMonths({
  months,
  top,
}: {
  months: {initial: string; count: number}[];
  top: number;
}) {
  const maxCount = Math.max(1, ...months.map(({count}) => count));
  return (
    <Columns items={months} top={top}>
      {({initial, count}) => {
        const height = Math.max(
          BAR.minHeight,
          (BAR.maxHeight * count) / maxCount,
        );
        return (
          <>
            <Rect
              x={-BAR.width / 2}
              y={BAR.maxHeight - height}
              width={BAR.width}
              height={height}
              rx={Math.min(12, height / 2)}
              fill={count > 0 ? colors.rose : colors.glassRaised}
            />
            <CardText
              text={initial}
              variant="caption"
              maxFontSize={26}
              x={0}
              top={BAR.maxHeight + 10}
            />
          </>
        );
      }}
    </Columns>
  );
}

export function CardHighlights({
  summary,
  top,
}: {
  summary: YearSummary;
  top: number;
}) {
  const {t} = useTranslation();
  const {language} = useServices();
  const genre = summary.topGenres[0]?.value;
  const highlights = [
    {label: t('share.year.best'), text: summary.topRated[0]?.production.title},
    {
      label: t('share.year.genre'),
      text: genre && GENRE_LABELS[genre][language],
    },
    {label: t('share.year.venue'), text: summary.topVenues[0]?.value.name},
  ].flatMap(({label, text}) => (text ? {label, text} : []));
  return (
    <Columns items={highlights} top={top}>
      {({label, text}, width) => (
        <>
          <Rect
            x={8 - width / 2}
            width={width - 16}
            height={156}
            rx={32}
            fill={colors.glass}
          />
          <CardText
            text={label}
            variant="caption"
            maxFontSize={26}
            x={0}
            top={22}
          />
          <CardText
            text={text}
            variant="label"
            maxFontSize={36}
            x={0}
            top={56}
            width={width - 44}
            height={84}
          />
        </>
      )}
    </Columns>
  );
}
