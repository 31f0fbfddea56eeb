import {defineStrings} from '../defineStrings';

export const editor = defineStrings({en: {}, es: {}});
