import {MARKETS} from '@bambalina/core/catalogue/markets';
import {DATE_ORDERS} from '@bambalina/core/spreadsheets/dateOrder';
import {LANGUAGES} from '@bambalina/core/text/language';
import {parseArgs} from 'node:util';
import type {ServerContext} from '../context';
import {exportMarket} from './exportMarket';
import {importFile} from './importFile';
import {setUserRole} from './setUserRole';

export const USAGE = `Usage: npm run admin -- COMMAND

  import FILE           Import a CSV or .xlsx catalogue file, all or nothing
    --dry-run           Report what would change, and write nothing
    --date-order ORDER  Read 03/04/2027 as day-first or month-first
    --language en|es    Language of the faults (default: en)
  export MARKET         Print the catalogue file of BUE, BWY or WE
    --output FILE       Write it to FILE instead
  grant-editor EMAIL    Give an account the editor role
  revoke-editor EMAIL   Take the editor role away

Every command needs DATABASE_URL, and migrates that database first.`;

type Command = (context: Pick<ServerContext, 'db' | 'clock'>) => Promise<void>;

function parseChoice<Choice extends string>(
  name: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(
    value => value.toLowerCase() === text.toLowerCase(),
  );
  if (!choice) {
    throw new Error(
      `${name} must be one of ${choices.join(', ')}; received "${text}".`,
    );
  }
  return choice;
}

/** Returns undefined for --help. Throws for invalid arguments. */
export function parseCommand(args: string[]): Command | undefined {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      // Without `--` before it, npm takes this flag and passes it on as a variable.
      'dry-run': {
        type: 'boolean',
        default: process.env.npm_config_dry_run === 'true',
      },
      'date-order': {type: 'string'},
      language: {type: 'string', default: 'en'},
      output: {type: 'string'},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (values.help) {
    return undefined;
  }
  const [name, argument] = positionals;
  if (!argument || positionals.length > 2) {
    throw new Error(`Expected a command and one argument.\n\n${USAGE}`);
  }

  if (values['dry-run'] && name !== 'import') {
    throw new Error('--dry-run applies only to import.');
  }

  switch (name) {
    case 'import': {
      const dateOrder = values['date-order'];
      const options = {
        dryRun: values['dry-run'],
        language: parseChoice('--language', values.language, LANGUAGES),
        dateOrder: dateOrder
          ? parseChoice('--date-order', dateOrder, DATE_ORDERS)
          : undefined,
      };
      return context => importFile(context, argument, options);
    }
    case 'export': {
      const market = parseChoice('MARKET', argument, MARKETS);
      return ({db}) => exportMarket(db, market, values.output);
    }
    case 'grant-editor':
    case 'revoke-editor': {
      const role = name === 'grant-editor' ? 'editor' : 'user';
      return ({db}) => setUserRole(db, argument, role);
    }
    default:
      throw new Error(`Unknown command "${name}".\n\n${USAGE}`);
  }
}
