/** In the export's order. Each column's first header is the one that it writes. */
export const COLUMN_HEADERS = {
  market: ['market', 'circuito', 'mercado', 'plaza'],
  venue: ['venue', 'theatre', 'theater', 'teatro', 'sala'],
  area: ['area', 'zona', 'barrio'],
  address: ['address', 'dirección', 'domicilio'],
  lat: ['lat', 'latitude', 'latitud'],
  lng: ['lng', 'lon', 'long', 'longitude', 'longitud'],
  title: ['title', 'título'],
  work: ['work', 'obra'],
  versionLabel: ['version', 'version label'],
  genres: ['genres', 'genre', 'géneros', 'género'],
  openingDate: [
    'opening_date',
    'opening',
    'estreno',
    'fecha de estreno',
    'fecha estreno',
    'fecha de apertura',
  ],
  closingDate: [
    'closing_date',
    'closing',
    'cierre',
    'fecha de cierre',
    'fecha cierre',
  ],
  schedule: ['schedule', 'horario', 'horarios', 'funciones'],
  credits: ['credits', 'créditos', 'ficha técnica'],
  synopsis: ['synopsis', 'sinopsis'],
  runtimeMin: [
    'runtime',
    'runtime (min)',
    'running time',
    'duración',
    'duración (min)',
  ],
  ticketUrl: [
    'ticket_url',
    'ticket link',
    'tickets',
    'entradas',
    'enlace de entradas',
    'link de entradas',
    'url de entradas',
    'url entradas',
  ],
  id: ['id'],
} as const;

export type ColumnKey = keyof typeof COLUMN_HEADERS;

export const COLUMN_KEYS = Object.keys(COLUMN_HEADERS) as ColumnKey[];

export const REQUIRED_COLUMNS: ColumnKey[] = ['market', 'venue'];

export const REQUIRED_PRODUCTION_COLUMNS: ColumnKey[] = [
  'title',
  'openingDate',
];

/** A row that fills only these is a venue alone. */
export const VENUE_ROW_COLUMNS = new Set<string>([
  ...REQUIRED_COLUMNS,
  'area',
  'address',
  'lat',
  'lng',
  'id',
]);

export function getDefaultHeader(key: ColumnKey): string {
  return COLUMN_HEADERS[key][0];
}
