import {defineStrings} from '../defineStrings';

export const topFive = defineStrings({
  en: {
    title: 'Edit Top 5',
    hint: 'Pick up to five shows you’ve seen, and drag them into order.',
    full: 'Your Top 5 is full. Drag to reorder, or remove a show to add another.',
    add: 'Add',
    remove: 'Remove {{name}}',
    reorder: 'Reorder {{name}}, number {{position}}',
    drag: 'Drag {{name}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    pickerTitle: 'Add from Seen',
    search: 'Search your seen shows',
    noMatch: 'No show you’ve seen matches that search.',
    noCandidates: 'Mark more shows as seen to add them here.',
  },
  es: {
    title: 'Editar Top 5',
    hint: 'Elegí hasta cinco obras que viste y arrastralas para ordenarlas.',
    full: 'Tu Top 5 está completo. Arrastrá para ordenar, o quitá una obra para agregar otra.',
    add: 'Agregar',
    remove: 'Quitar {{name}}',
    reorder: 'Mover {{name}}, puesto {{position}}',
    drag: 'Arrastrar {{name}}',
    moveUp: 'Subir',
    moveDown: 'Bajar',
    pickerTitle: 'Agregar de Vistas',
    search: 'Buscá entre las que viste',
    noMatch: 'Ninguna obra que viste coincide con esa búsqueda.',
    noCandidates: 'Marcá más obras como vistas para agregarlas acá.',
  },
});
