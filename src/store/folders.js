import { getFolderIndex } from '../services/folders';
import { defineQuery } from './queries';

export const useFolderIndex = defineQuery('folderIndex', getFolderIndex);
