import {sql, type SQL} from 'drizzle-orm';
import {productions, venues} from './tables';

const venueDate = sql`(${sql.placeholder('marketDates')}::jsonb ->> ${venues.market}::text)::date`;

/** True unless closed. For a query that joins `venues` and binds `marketDates`. */
export const isCurrent: SQL<boolean> = sql`coalesce(${productions.closingDate} >= ${venueDate}, true)`;
