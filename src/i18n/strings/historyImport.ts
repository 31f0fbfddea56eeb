import {defineStrings} from '../defineStrings';

export const historyImport = defineStrings({en: {}, es: {}});
