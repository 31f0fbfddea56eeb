import {defineStrings} from '../defineStrings';

export const profile = defineStrings({en: {}, es: {}});
