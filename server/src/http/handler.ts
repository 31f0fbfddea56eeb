import type {Route, RouteTable} from '@bambalina/core/api/route';
import type {Language} from '@bambalina/core/text/language';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import type {Session, SessionUser} from '../accounts/sessions';

interface CallerByAccess {
  public: unknown;
  optional: {user: SessionUser | null};
  session: {session: Session};
  user: {session: Session; user: SessionUser};
  editor: {session: Session; user: SessionUser};
}

type ParsedInput<Definition extends Route> = {
  [Part in keyof Definition & ('params' | 'query' | 'body')]: z.output<
    Definition[Part]
  >;
};

type HandlerInput<Definition extends Route> = ParsedInput<Definition> &
  CallerByAccess[Definition['access']] & {
    language: Language;
    request: FastifyRequest;
    reply: FastifyReply;
  };

/** A Buffer is sent as it is. Any other value is filtered by the response schema. */
type HandlerResult<Definition extends Route> =
  z.input<Definition['response']> | Buffer;

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    input: HandlerInput<Table[Name]>,
  ) => Promise<HandlerResult<Table[Name]>>;
};
