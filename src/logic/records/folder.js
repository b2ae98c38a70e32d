import { z } from 'zod';
import { isSameName } from '../../utils/names.js';
import { textUpTo } from './fields.js';

const MAX_FOLDER_NAME_LENGTH = 60;

/** The rules for a folder, given the other folders that it must be told apart from. */
export const folderSchema = (otherFolders) =>
  z.object({
    name: textUpTo(MAX_FOLDER_NAME_LENGTH)
      .min(1, 'Give this folder a name.')
      .refine(
        (name) => !otherFolders.some((folder) => isSameName(folder.name, name)),
        'There is already a folder with this name.',
      ),
  });
