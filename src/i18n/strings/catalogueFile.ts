import {defineStrings} from '../defineStrings';

export const catalogueFile = defineStrings({
  en: {
    title: 'Spreadsheets',
    ghost: 'Season',
    importTitle: 'Import a spreadsheet',
    importIntro:
      'CSV or .xlsx, up to 10 MB and 50,000 rows. You see the changes before anything is saved.',
    faults_one: '{{count, number}} error to fix',
    faults_other: '{{count, number}} errors to fix',
    faultsHint: 'Nothing was imported. Correct the file, then choose it again.',
    faultLocation: 'Row {{row}}, column {{column}}',
    unknownColumns_one: 'Unknown column, ignored: {{columns}}',
    unknownColumns_other: 'Unknown columns, ignored: {{columns}}',
    noChanges: 'Nothing to change',
    noChangesHint: 'The catalogue already holds everything in this file.',
    preview: 'Preview',
    previewHint: 'Nothing is saved until you import.',
    recordTypes: {venue: 'Venues', work: 'Works', production: 'Productions'},
    counts: {
      created_one: '{{count, number}} new',
      created_other: '{{count, number}} new',
      changed: '{{count, number}} changed',
      unchanged: '{{count, number}} unchanged',
    },
    created: {
      venue: 'Row {{row}} · New venue',
      work: 'Row {{row}} · New work',
      production: 'Row {{row}} · New production',
    },
    changed: {
      venue: 'Row {{row}} · Venue changes: {{columns}}',
      work: 'Row {{row}} · Work changes: {{columns}}',
      production: 'Row {{row}} · Production changes: {{columns}}',
    },
    import_one: 'Import {{count, number}} change',
    import_other: 'Import {{count, number}} changes',
    imported: 'Imported',
    done: 'Done',
    exportTitle: 'Export a market',
    exportIntro: 'Edit the file and import it again.',
    exportMarket: 'Export {{market}}',
    guideTitle: 'The columns',
    guideIntro:
      'A header row, then a row for each production. An empty cell keeps what is stored.',
    guide: {
      venue: 'Required. The market is BUE, BWY, WE or its name.',
      location: 'Of the venue. A row with no title is a venue alone.',
      names:
        'The work defaults to the title, and the version to the opening year.',
      genres: 'Musical, Comedy',
      dates: 'A title needs an opening date: 2027-03-14 or 14 March 2027.',
      schedule: 'Tue-Sat 19:30; Wed, Sat 14:30',
      credits: 'Director: A. Name; Cast: B. Name, C. Name',
      details: 'Running time in minutes. Links start with https://.',
      id: 'Written by the export. Keep it to rename or move a row.',
    },
  },
  es: {
    title: 'Planillas',
    ghost: 'Temporada',
    importTitle: 'Importá una planilla',
    importIntro:
      'CSV o .xlsx, de hasta 10 MB y 50.000 filas. Vas a ver los cambios antes de que se guarden.',
    faults_one: '{{count, number}} error para corregir',
    faults_other: '{{count, number}} errores para corregir',
    faultsHint: 'No se importó nada. Corregí el archivo y volvé a elegirlo.',
    faultLocation: 'Fila {{row}}, columna {{column}}',
    unknownColumns_one: 'Se ignora una columna desconocida: {{columns}}',
    unknownColumns_other: 'Se ignoran columnas desconocidas: {{columns}}',
    noChanges: 'No hay nada que cambiar',
    noChangesHint: 'El catálogo ya tiene todo lo que dice este archivo.',
    preview: 'Vista previa',
    previewHint: 'No se guarda nada hasta que importes.',
    recordTypes: {venue: 'Teatros', work: 'Obras', production: 'Producciones'},
    counts: {
      created_one: '{{count, number}} alta',
      created_other: '{{count, number}} altas',
      changed: '{{count, number}} con cambios',
      unchanged: '{{count, number}} sin cambios',
    },
    created: {
      venue: 'Fila {{row}} · Teatro nuevo',
      work: 'Fila {{row}} · Obra nueva',
      production: 'Fila {{row}} · Producción nueva',
    },
    changed: {
      venue: 'Fila {{row}} · Cambios del teatro: {{columns}}',
      work: 'Fila {{row}} · Cambios de la obra: {{columns}}',
      production: 'Fila {{row}} · Cambios de la producción: {{columns}}',
    },
    import_one: 'Importar {{count, number}} cambio',
    import_other: 'Importar {{count, number}} cambios',
    imported: 'Importación terminada',
    done: 'Listo',
    exportTitle: 'Exportá un circuito',
    exportIntro: 'Editá el archivo y volvé a importarlo.',
    exportMarket: 'Exportar {{market}}',
    guideTitle: 'Las columnas',
    guideIntro:
      'Un encabezado, en inglés o en castellano, y una fila por producción. Una celda vacía conserva lo guardado.',
    guide: {
      venue:
        'Circuito y teatro, obligatorios. El circuito es BUE, BWY, WE o su nombre.',
      location:
        'Zona, dirección, latitud y longitud. Una fila sin título es solo un teatro.',
      names:
        'Título, obra y versión. Si faltan, la obra es el título y la versión, el año de estreno.',
      genres: 'Géneros: Musical, Comedia',
      dates:
        'Estreno y cierre. Un título necesita su estreno: 14/03/2027 o 14 de marzo de 2027.',
      schedule: 'Horarios: jue-sáb 20:30; dom 19:00',
      credits:
        'Créditos, como en “Dirección: A. Nombre; Elenco: B. Nombre, C. Nombre”',
      details:
        'Sinopsis, duración (en minutos) y entradas (un enlace https://).',
      id: 'Lo escribe la exportación. Conservalo para renombrar o mover una fila.',
    },
  },
});
