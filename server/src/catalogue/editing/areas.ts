import type {Market} from '@bambalina/core/catalogue/markets';
import {foldText} from '@bambalina/core/text/foldText';
import {ne} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {venues} from '../tables';

/** Returns the market's spelling of `area`. A new area sets the spelling for later calls. */
type AreaResolver = (market: Market, area: string) => string;

/** With `excludedVenueId`, the only venue of an area can correct its spelling. */
export async function loadAreaResolver(
  db: Database,
  excludedVenueId?: string,
): Promise<AreaResolver> {
  const spellingsByKey = new Map<string, string>();
  const resolveArea: AreaResolver = (market, area) => {
    const key = `${market} ${foldText(area)}`;
    const spelling = spellingsByKey.get(key) ?? area;
    spellingsByKey.set(key, spelling);
    return spelling;
  };

  const rows = await db
    .selectDistinct({market: venues.market, area: venues.area})
    .from(venues)
    .where(excludedVenueId ? ne(venues.id, excludedVenueId) : undefined);
  for (const {market, area} of rows) {
    if (area !== null) {
      resolveArea(market, area);
    }
  }
  return resolveArea;
}
