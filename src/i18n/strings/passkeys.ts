import {defineStrings} from '../defineStrings';

export const passkeys = defineStrings({en: {}, es: {}});
