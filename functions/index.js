import {createFunctions} from './createFunctions.js';

export const {clearDeletedRecords} = createFunctions();
