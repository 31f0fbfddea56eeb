import {defineStrings} from '../defineStrings';

export const production = defineStrings({en: {}, es: {}});
