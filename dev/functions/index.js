import {createFunctions} from '../../functions/createFunctions.js';

export const {clearDeletedRecords} = createFunctions();
