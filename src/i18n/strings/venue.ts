import {defineStrings} from '../defineStrings';

export const venue = defineStrings({en: {}, es: {}});
