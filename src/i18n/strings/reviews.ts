import {defineStrings} from '../defineStrings';

export const reviews = defineStrings({en: {}, es: {}});
